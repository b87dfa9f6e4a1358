import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type TextTone } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';

type StatTileProps = { value: string; label: string; tone?: TextTone };

export function StatTile({ value, label, tone }: StatTileProps) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="heading" tone={tone} align="center">
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

/** Shares its width between tiles, and wraps them when their text needs more. */
export function StatTileRow({ children }: { children: ReactNode }) {
  const tiles = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <View key={tile.key} style={[styles.cell, { minWidth: tiles.length > 2 ? '30%' : '48%' }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
