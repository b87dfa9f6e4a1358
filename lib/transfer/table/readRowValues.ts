import { splitFreeText } from '@/lib/transfer/cells/splitFreeText';
import { unescapeSpreadsheetText } from '@/lib/transfer/cells/spreadsheetText';
import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
} from '@/lib/transfer/table/importFields';
import type { TableRow } from '@/lib/transfer/table/splitRows';

/** The text of each field that has a value in a row. */
export type RowValues = Partial<Record<ImportField, string>>;

const TEXT_FIELDS: readonly ImportField[] = ['name', 'freezer', 'compartment', 'label', 'note'];
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|none|null|unknown|okänt|okänd)$/i;

function isBlank(cell: string, field: ImportField): boolean {
  if (cell === '' || cell === '-') return true;
  return !TEXT_FIELDS.includes(field) && PLACEHOLDER_PATTERN.test(cell);
}

/** Without a quantity column, the name may also hold the amount and the date: "peas 500g". */
export function readRowValues(row: TableRow, mapping: ColumnMapping): RowValues {
  const values: RowValues = {};
  for (const field of IMPORT_FIELDS) {
    const columnIndex = mapping[field];
    const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
    if (!isBlank(cell, field)) values[field] = unescapeSpreadsheetText(cell);
  }
  if (values.name === undefined || mapping.quantity !== undefined) return values;

  const { name, amount, date } = splitFreeText(values.name);
  return { ...values, name, quantity: amount, frozenOn: values.frozenOn ?? date };
}
