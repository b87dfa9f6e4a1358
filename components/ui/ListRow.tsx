import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { Icon, type IconName } from '@/components/ui/Icon';
import { StatusStripe } from '@/components/ui/StatusStripe';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Usually an `ArtworkTile`. It makes the row taller and its title bold. */
  leading?: ReactNode;
  /** Small icons that follow the title. */
  titleAccessory?: ReactNode;
  value?: string;
  /** Sits at the end of the title line, like `value`. */
  titleTrailing?: ReactNode;
  /** Badges and captions. They move under the title in a compact layout. */
  trailing?: ReactNode;
  /** A mark at the row's end that is part of its touch target, in place of the chevron. */
  accessory?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  stripeTone?: Tone;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Content under the title, such as a `ProgressBar`. */
  children?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  titleAccessory,
  value,
  titleTrailing,
  trailing,
  accessory,
  action,
  stripeTone,
  onPress,
  onLongPress,
  isDestructive = false,
  isDisabled,
  hasChevron = Boolean(onPress) && !trailing && !accessory && !action && !isDestructive,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const rowStyle = [
    styles.row,
    Boolean(leading) && styles.rowWithLeading,
    Boolean(children) && styles.rowWithChildren,
    Boolean(action) && styles.rowWithAction,
  ];

  // A wrapper is left out when it would have one child, since long lists pay for each view.
  const titleText = (
    <AppText
      variant={leading ? 'bodyStrong' : 'body'}
      tone={isDestructive ? 'expired' : 'default'}
      style={styles.shrinkable}
    >
      {title}
    </AppText>
  );
  const titleGroup = titleAccessory ? (
    <View style={styles.titleGroup}>
      {titleText}
      {titleAccessory}
    </View>
  ) : (
    titleText
  );

  const content = (
    <>
      {icon && <Icon name={icon} tone={isDestructive ? 'expired' : 'primary'} />}
      {leading}
      <View style={styles.texts}>
        {value || titleTrailing ? (
          <View style={styles.titleLine}>
            {titleGroup}
            {value ? (
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrinkable}>
                {value}
              </AppText>
            ) : null}
            {titleTrailing}
          </View>
        ) : (
          titleGroup
        )}
        {children}
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {isCompact && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isCompact && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  return (
    <View style={[styles.container, Boolean(action) && styles.containerWithAction]}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={rowStyle}
          pressedStyle={styles.pressed}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={rowStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action}
      {stripeTone && <StatusStripe tone={stripeTone} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  containerWithAction: { paddingRight: SPACING.xs },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  rowWithLeading: { minHeight: SIZES.row, paddingHorizontal: SPACING.md },
  rowWithChildren: { paddingVertical: 13 },
  rowWithAction: { paddingRight: SPACING.xs },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titleGroup: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  trailing: { alignItems: 'flex-end', gap: 3 },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
}));
