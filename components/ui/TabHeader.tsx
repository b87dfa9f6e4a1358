import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';

type TabHeaderProps = { title: string; subtitle?: ReactNode; actions?: ReactNode };

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {subtitle ? (
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    paddingLeft: SPACING.gutter + SPACING.xs,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
});
