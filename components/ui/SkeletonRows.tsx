import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES, SPACING } from '@/constants/theme';

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '55%' : '70%'} height={14} />
              <SkeletonBlock width="40%" height={10} />
            </View>
            <SkeletonBlock width={64} height={20} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
