import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewItemRow } from '@/components/import/PreviewItemRow';
import { PreviewSkippedRow } from '@/components/import/PreviewSkippedRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { LIST_PROPS } from '@/components/ui/listProps';
import { SPACING, type Tone } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { isRowSelected } from '@/lib/transfer/createImportPlan';
import type { PreviewRow } from '@/lib/transfer/preview/createImportPreview';

type PreviewListProps = {
  rows: readonly PreviewRow[];
  selectionByLine: ReadonlyMap<number, boolean>;
  onSelect: (lineNumber: number, isSelected: boolean) => void;
  header: ReactNode;
};

const FILTERS: { label: string; dotTone?: Tone; matchesRow(row: PreviewRow): boolean }[] = [
  { label: 'All', matchesRow: () => true },
  {
    label: 'Skipped',
    dotTone: 'expired',
    matchesRow: (row) => row.status === 'skipped' && row.problem.code !== 'needsAnswer',
  },
  { label: 'Duplicates', dotTone: 'expiring', matchesRow: (row) => row.status === 'duplicate' },
  {
    label: 'New foods',
    dotTone: 'primary',
    matchesRow: (row) => row.status !== 'skipped' && row.food.foodType === null,
  },
];

export function PreviewList({ rows, selectionByLine, onSelect, header }: PreviewListProps) {
  const { formatNumber } = useFormatter();
  const [selectedLabel, setSelectedLabel] = useState('All');
  const groups = useMemo(
    () =>
      FILTERS.map((filter) => ({ ...filter, rows: rows.filter(filter.matchesRow) })).filter(
        (group) => group.rows.length > 0,
      ),
    [rows],
  );
  const selectedGroup = groups.find(({ label }) => label === selectedLabel) ?? groups[0];
  const visibleRows = selectedGroup?.rows ?? [];

  return (
    <FlashList
      data={visibleRows}
      extraData={selectionByLine}
      keyExtractor={(row) => String(row.lineNumber)}
      getItemType={(row) => row.status}
      {...LIST_PROPS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ChipRow>
            {groups.map((group) => (
              <Chip
                key={group.label}
                label={`${group.label} ${formatNumber(group.rows.length)}`}
                dotTone={group.dotTone}
                isSelected={group === selectedGroup}
                onPress={() => setSelectedLabel(group.label)}
              />
            ))}
          </ChipRow>
        </View>
      }
      renderItem={({ item: row, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === visibleRows.length - 1}>
          {row.status === 'skipped' ? (
            <PreviewSkippedRow row={row} />
          ) : (
            <PreviewItemRow
              row={row}
              isSelected={isRowSelected(row, selectionByLine)}
              onSelect={onSelect}
            />
          )}
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
