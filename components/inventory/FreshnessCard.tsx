import { StyleSheet, View } from 'react-native';

import { ExpiryBadge } from '@/components/household/ExpiryBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { countDaysBetween } from '@/lib/domain/dates';
import { calculateDaysLeft, getExpiryStatus } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { DAYS_PER_WEEK } from '@/lib/domain/meals/weeks';

interface FreshnessCardProps {
  entry: InventoryEntry;
  onDiscard: () => unknown;
}

function getAdvice(daysLeft: number): string {
  const status = getExpiryStatus(daysLeft);
  if (status === 'expired') return 'Past its best';
  if (status === 'fresh') return 'Plenty of time';
  if (daysLeft === 0) return 'Use it today';
  return daysLeft < DAYS_PER_WEEK ? 'Use it this week' : 'Use it soon';
}

export function FreshnessCard({ entry: { item, bestBefore }, onDiscard }: FreshnessCardProps) {
  const { formatDate } = useFormatter();
  const daysLeft = calculateDaysLeft(bestBefore, useToday());
  const status = getExpiryStatus(daysLeft);
  // A best-before date that is set by hand can be on or before the frozen date.
  const storageDayCount = Math.max(countDaysBetween(item.frozen_on, bestBefore), 1);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="bodyStrong">{getAdvice(daysLeft)}</AppText>
        <ExpiryBadge daysLeft={daysLeft} />
      </View>
      <ProgressBar
        label="Storage time used"
        progress={1 - daysLeft / storageDayCount}
        tone={status}
      />
      <View style={styles.row}>
        <AppText variant="caption" tone="secondary">
          {`Frozen ${formatDate(item.frozen_on, 'medium')}`}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {`Best before ${formatDate(bestBefore, 'medium')}`}
        </AppText>
      </View>
      {status === 'expired' && (
        <Button
          label="Throw away"
          icon="trash-outline"
          variant="destructive"
          size="small"
          onPress={onDiscard}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
