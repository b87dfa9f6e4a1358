import { isAmount } from '@/lib/transfer/cells/parseAmount';
import { isCompleteDate } from '@/lib/transfer/cells/parseDate';
import { findUnit } from '@/lib/transfer/cells/units';
import type { ColumnMapping, ImportField } from '@/lib/transfer/table/importFields';
import type { TableRow } from '@/lib/transfer/table/splitRows';

const SAMPLE_ROW_COUNT = 30;

/** Returns the fields that most of a column's cells would fit, the likeliest first. */
function listCandidateFields(cells: readonly string[]): ImportField[] {
  const isMajority = (predicate: (cell: string) => boolean) =>
    cells.filter(predicate).length > cells.length / 2;

  if (cells.length === 0) return [];
  if (isMajority(isCompleteDate)) return ['frozenOn', 'bestBefore'];
  if (isMajority(isAmount)) return ['quantity'];
  if (isMajority((cell) => findUnit(cell) !== undefined)) return ['unit'];
  return ['name', 'note'];
}

/** Proposes a mapping from the content of a table that has no header row. */
export function inferMapping(rows: readonly TableRow[], columnCount: number): ColumnMapping {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const mapping: ColumnMapping = {};
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
    const cells = sampleRows.map((row) => row.cells[columnIndex] ?? '').filter(Boolean);
    const field = listCandidateFields(cells).find((candidate) => !(candidate in mapping));
    if (field) mapping[field] = columnIndex;
  }
  return mapping;
}
