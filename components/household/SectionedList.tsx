import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';

import { useRefreshControl } from '@/components/household/hooks/useRefreshControl';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { LIST_PROPS } from '@/components/ui/listProps';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';

interface ListSection<Row> {
  key: string;
  /** Called when the header is drawn, so that a long list formats only the titles in view. */
  getTitle: () => string;
  rows: readonly Row[];
}

interface SectionedListProps<Row> {
  sections: readonly ListSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  paddingBottom: number;
}

type Cell<Row> =
  | { type: 'header'; section: ListSection<Row> }
  | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

function listCells<Row>(section: ListSection<Row>): Cell<Row>[] {
  const lastIndex = section.rows.length - 1;
  const rowCells = section.rows.map((row, index): Cell<Row> => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === lastIndex,
  }));
  return rowCells.length > 0 ? [{ type: 'header', section }, ...rowCells] : [];
}

const HEADER_STYLE = { marginTop: SPACING.sm };

/** A virtualized list of titled cards, with pull-to-refresh. An empty section is left out. */
export function SectionedList<Row>({
  sections,
  getRowKey,
  renderRow,
  paddingBottom,
}: SectionedListProps<Row>) {
  const refreshControl = useRefreshControl();
  const cells = useMemo(() => sections.flatMap(listCells), [sections]);

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => (cell.type === 'header' ? cell.section.key : getRowKey(cell.row))}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === 'header' ? (
          <SectionHeader title={cell.section.getTitle()} style={HEADER_STYLE} />
        ) : (
          <GroupedRow isFirst={cell.isFirst} isLast={cell.isLast}>
            {renderRow(cell.row)}
          </GroupedRow>
        )
      }
      refreshControl={refreshControl}
      {...LIST_PROPS}
      contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
    />
  );
}
