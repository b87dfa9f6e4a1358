import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { closeRoute } from '@/components/ui/closeRoute';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES, SPACING } from '@/constants/theme';

type StackHeaderProps = {
  title?: string;
  /** `back` for a pushed route, `close` for a modal. */
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  actions?: ReactNode;
};

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function StackHeader({
  title,
  leading = 'back',
  onLeadingPress = closeRoute,
  actions,
}: StackHeaderProps) {
  // Stands in for a missing button, so that the title stays centered.
  const spacer = <View style={styles.spacer} />;

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress} />
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.actions]}>{actions || spacer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  side: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
  },
  actions: { justifyContent: 'flex-end' },
  spacer: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  title: { flexShrink: 1 },
});
