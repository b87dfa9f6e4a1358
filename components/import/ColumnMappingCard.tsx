import { useState } from 'react';

import { FIELD_LABELS, MAX_CAPTION_LENGTH, truncateText } from '@/components/import/importMessages';
import { Badge } from '@/components/ui/Badge';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  assignColumn,
  type ColumnMapping,
  findMappedField,
  IMPORT_FIELDS,
} from '@/lib/transfer/table/importFields';
import type { ImportTable } from '@/lib/transfer/table/parseTable';

type ColumnMappingCardProps = {
  table: ImportTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
};

const IGNORED_OPTION = { value: 'ignored', label: 'Not imported' } as const;
const FIELD_OPTIONS = IMPORT_FIELDS.map((value) => ({ value, label: FIELD_LABELS[value] }));
const SAMPLE_CELL_COUNT = 2;

function describeColumn({ headers, rows }: ImportTable, columnIndex: number) {
  const cells = rows.slice(0, SAMPLE_CELL_COUNT).map((row) => row.cells[columnIndex]);
  return {
    columnIndex,
    title: truncateText(headers?.[columnIndex] || `Column ${columnIndex + 1}`),
    sample: truncateText(cells.filter(Boolean).join(' · ')),
  };
}

export function ColumnMappingCard({ table, mapping, onChange }: ColumnMappingCardProps) {
  const chooseOption = useChoice();
  const [isExpanded, setIsExpanded] = useState(!table.headers || mapping.name === undefined);
  const columns = Array.from({ length: table.columnCount }, (_, index) =>
    describeColumn(table, index),
  );
  const ignoredTitles = columns
    .filter(({ columnIndex }) => findMappedField(mapping, columnIndex) === null)
    .map(({ title }) => title);

  async function changeField(columnIndex: number, title: string) {
    const value = await chooseOption({
      title: `What is in “${title}”?`,
      options: [IGNORED_OPTION, ...FIELD_OPTIONS],
      selectedValue: findMappedField(mapping, columnIndex) ?? IGNORED_OPTION.value,
    });
    if (value === null) return;
    onChange(assignColumn(mapping, columnIndex, value === IGNORED_OPTION.value ? null : value));
  }

  return (
    <RowGroup>
      <ListRow
        icon="grid-outline"
        title="Columns"
        value={`${columns.length - ignoredTitles.length} of ${columns.length} used`}
        subtitle={
          isExpanded || ignoredTitles.length === 0
            ? undefined
            : truncateText(`Not imported: ${ignoredTitles.join(', ')}`, MAX_CAPTION_LENGTH)
        }
        accessory={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {(isExpanded ? columns : []).map(({ columnIndex, title, sample }) => {
        const field = findMappedField(mapping, columnIndex);
        const fieldLabel = field ? FIELD_LABELS[field] : IGNORED_OPTION.label;
        return (
          <ListRow
            key={columnIndex}
            title={title}
            subtitle={sample}
            trailing={<Badge label={fieldLabel} tone={field ? 'primary' : 'neutral'} />}
            hasChevron
            aria-label={`${title}: ${fieldLabel}`}
            onPress={() => void changeField(columnIndex, title)}
          />
        );
      })}
    </RowGroup>
  );
}
