import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';

type TabHeaderProps = { title: string; subtitle?: ReactNode; actions?: ReactNode };

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="largeTitle" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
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
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
