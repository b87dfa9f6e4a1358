import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useImportProgress } from '@/hooks/import/useImportProgress';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

/** Shows how much of an import has reached the server. Renders nothing when none is pending. */
export function ImportProgressBanner() {
  const progress = useImportProgress();
  const isWaiting = useHousehold((state) => state.isOffline || state.isQueuePaused);
  const { formatNumber } = useFormatter();
  if (!progress) return null;

  const { syncedRowCount, totalRowCount } = progress;
  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <AppText variant="labelStrong">
          {isWaiting ? 'Import waiting to sync' : 'Syncing your import'}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {`${formatNumber(syncedRowCount)} of ${formatNumber(totalRowCount)}`}
        </AppText>
      </View>
      <ProgressBar label="Import progress" progress={syncedRowCount / totalRowCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
