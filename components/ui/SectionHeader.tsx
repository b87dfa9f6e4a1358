import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';

type SectionHeaderProps = {
  title: string;
  /** Follows the title, as the date in "Today 11 Jan". */
  subtitle?: string;
  /** Sits at the end, as "4 items". */
  detail?: string;
  action?: ReactNode;
  /** With `onToggle`, the header is a button that collapses its section. */
  isExpanded?: boolean;
  onToggle?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  subtitle,
  detail,
  action,
  isExpanded = true,
  onToggle,
  style,
}: SectionHeaderProps) {
  const content = (
    <>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={[styles.header, style]}>
      {onToggle ? (
        <Touchable aria-expanded={isExpanded} onPress={() => onToggle()} style={styles.content}>
          {content}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="secondary" />
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
