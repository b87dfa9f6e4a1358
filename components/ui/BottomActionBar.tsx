import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { Children, useContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** Lays its buttons out in equal columns, or stacked when their labels need the width. */
export function BottomActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_FONT_SCALES.title;

  return (
    <View
      style={[styles.bar, !isStacked && styles.row, { paddingBottom: bottomInset + SPACING.md }]}
    >
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: 10,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'center' },
}));
