import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { MAX_FONT_SCALES, SIZES, SPACING } from '@/constants/theme';

type TabHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** Lets the subtitle run under the actions, as it does in a compact layout. */
  isSubtitleWide?: boolean;
  actions?: ReactNode;
};

export function TabHeader({ title, subtitle, isSubtitleWide = false, actions }: TabHeaderProps) {
  const isStacked = useIsCompactLayout() || isSubtitleWide;
  const subtitleText = subtitle ? (
    <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
      {subtitle}
    </AppText>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="largeTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          >
            {title}
          </AppText>
          {!isStacked && subtitleText}
        </View>
        {actions}
      </View>
      {isStacked && subtitleText}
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
  titles: { flex: 1 },
});
