import { isAmount } from '@/lib/transfer/cells/parseAmount';
import { isCompleteDate } from '@/lib/transfer/cells/parseDate';
import { mapHeaders } from '@/lib/transfer/table/headers';
import { splitDelimitedRows, splitListRows, type TableRow } from '@/lib/transfer/table/splitRows';

interface TableLayout {
  /** Null for a list with one food on each line. */
  delimiter: string | null;
  /** The index of the header among the non-empty rows. */
  headerIndex: number | null;
}

export const MAX_COLUMN_COUNT = 100;
/** The header must be among this many non-empty rows. */
export const LEADING_ROW_COUNT = 12;

const SAMPLE_LENGTH = 20_000;
const DELIMITERS = ['\t', ';', ',', '|'];

/** A data row can contain header words ("kg", "Freezer"), but it also has an amount or a date. */
function countRecognizedHeaders({ cells }: TableRow): number {
  if (cells.length < 2 || cells.some((cell) => isAmount(cell) || isCompleteDate(cell))) return 0;
  const mapping = mapHeaders(cells.slice(0, MAX_COLUMN_COUNT));
  const headerCount = Object.keys(mapping).length;
  return headerCount > 1 || 'name' in mapping ? headerCount : 0;
}

function findHeader(rows: readonly TableRow[]) {
  const headerCounts = rows.map(countRecognizedHeaders);
  const headerCount = Math.max(0, ...headerCounts);
  return { headerCount, headerIndex: headerCount > 0 ? headerCounts.indexOf(headerCount) : null };
}

/** The comma in "1,5 kg mince" does not make a column. */
function hasSeveralColumns({ cells }: TableRow, delimiter: string): boolean {
  if (cells.length < 2) return false;
  return delimiter !== ',' || /\D,|,\D/.test(cells.join(','));
}

/** Prefers the delimiter that reveals the most headers, then the one that splits most rows. */
export function detectLayout(text: string): TableLayout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = splitDelimitedRows(sample, delimiter, LEADING_ROW_COUNT);
    const tabularRows = rows.filter((row) => hasSeveralColumns(row, delimiter));
    const header = findHeader(rows);
    return { delimiter, ...header, isTabular: tabularRows.length > rows.length / 2 };
  });

  const maxHeaderCount = Math.max(...candidates.map(({ headerCount }) => headerCount));
  const table = candidates.find(({ headerCount, isTabular }) =>
    maxHeaderCount > 0 ? headerCount === maxHeaderCount : isTabular,
  );
  if (table) return { delimiter: table.delimiter, headerIndex: table.headerIndex };

  const [firstRow] = splitListRows(sample, 1);
  const hasHeader = firstRow !== undefined && 'name' in mapHeaders(firstRow.cells);
  return { delimiter: null, headerIndex: hasHeader ? 0 : null };
}
