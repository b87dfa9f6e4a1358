import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatter } from '@/hooks/useFormatter';
import type { MonthSummary } from '@/lib/domain/history/summarizeHistory';

const CHART_HEIGHT = 140;
const MIN_SEGMENT_HEIGHT = 3;

interface MonthBarProps {
  month: MonthSummary;
  /** The value of a bar of full height. */
  maxValue: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function MonthBar({ month, maxValue, isSelected, onSelect }: MonthBarProps) {
  const { startsAt, eatenValue, discardedValue } = month;
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatter();

  function calculateHeight(value: number): number {
    return value > 0 ? Math.max(MIN_SEGMENT_HEIGHT, (value / maxValue) * CHART_HEIGHT) : 0;
  }

  return (
    <Touchable
      aria-label={`${formatDate(startsAt, 'monthYear')}: ${formatMoney(eatenValue, 0)} eaten, ${formatMoney(discardedValue, 0)} thrown away`}
      aria-selected={isSelected}
      onPress={onSelect}
      style={[styles.column, isSelected && styles.selected]}
    >
      <View style={styles.bar}>
        <View style={[styles.discarded, { height: calculateHeight(discardedValue) }]} />
        <View style={[styles.eaten, { height: calculateHeight(eatenValue) }]} />
      </View>
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        tone={isSelected ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(startsAt, 'monthNarrow')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.primarySoft },
  bar: {
    width: '56%',
    height: CHART_HEIGHT + 2 * MIN_SEGMENT_HEIGHT,
    justifyContent: 'flex-end',
    gap: 2,
  },
  eaten: { borderRadius: 4, backgroundColor: tones.primary.indicator },
  discarded: { borderRadius: 4, backgroundColor: tones.expired.indicator },
}));
