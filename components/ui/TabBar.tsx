import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View, type ColorValue } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/hooks/useTheme';

type TabIconProps = { focused: boolean; color: ColorValue; size: number };

const ICON_SIZE = 23;

/** Builds the `tabBarIcon` option of a tab. */
export function createTabIcon(activeIcon: IconName, inactiveIcon: IconName) {
  return function TabIcon({ focused, color, size }: TabIconProps) {
    return <Icon name={focused ? activeIcon : inactiveIcon} color={color} size={size} />;
  };
}

/** Reads the `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
          descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? colors.primary : colors.textSecondary;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={tabBarAccessibilityLabel ?? title}
            aria-selected={isFocused}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              {tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <AppText variant="smallStrong" allowFontScaling={false} style={styles.badgeText}>
                    {tabBarBadge}
                  </AppText>
                </View>
              ) : null}
            </View>
            <AppText
              variant="smallStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
              style={{ color }}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.transparent,
  },
  focusedPill: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -3,
    left: 34,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: colors.accentStrong,
  },
  badgeText: { color: colors.onAccent },
}));
