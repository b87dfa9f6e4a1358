import { useState } from 'react';
import { View } from 'react-native';

import { MonthBar } from '@/components/history/MonthBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatter } from '@/hooks/useFormatter';
import type { MonthSummary } from '@/lib/domain/history/summarizeHistory';

/** A bar is too narrow to be the only touch target, so two buttons also step through the months. */
export function MonthChart({ months }: { months: MonthSummary[] }) {
  const styles = useStyles();
  const { formatDate, formatMoney } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selectedMonth = months[selectedIndex];
  const maxValue = Math.max(...months.map((month) => month.eatenValue + month.discardedValue));
  if (!selectedMonth) return null;

  return (
    <Card>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="soft"
          size="small"
          isDisabled={selectedIndex === 0}
          onPress={() => setSelectedIndex(selectedIndex - 1)}
        />
        <AppText variant="heading" align="center" style={styles.title}>
          {formatDate(selectedMonth.startsAt, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="soft"
          size="small"
          isDisabled={selectedIndex === months.length - 1}
          onPress={() => setSelectedIndex(selectedIndex + 1)}
        />
      </View>
      <View style={styles.bars}>
        {months.map((month, index) => (
          <MonthBar
            key={month.startsAt}
            month={month}
            maxValue={maxValue}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <View style={styles.legendEntry}>
          <View style={[styles.swatch, styles.eaten]} />
          <AppText variant="label">Eaten {formatMoney(selectedMonth.eatenValue, 0)}</AppText>
        </View>
        <View style={styles.legendEntry}>
          <View style={[styles.swatch, styles.discarded]} />
          <AppText variant="label">
            Thrown away {formatMoney(selectedMonth.discardedValue, 0)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  header: { flexDirection: 'row', alignItems: 'center', margin: -SPACING.sm },
  title: { flex: 1 },
  bars: { flexDirection: 'row' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gutter,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  eaten: { backgroundColor: tones.primary.indicator },
  discarded: { backgroundColor: tones.expired.indicator },
}));
