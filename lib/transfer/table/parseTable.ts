import { LIMITS } from '@/constants/limits';
import type { SourceProblem } from '@/lib/transfer/importProblems';
import {
  detectLayout,
  LEADING_ROW_COUNT,
  MAX_COLUMN_COUNT,
} from '@/lib/transfer/table/detectLayout';
import { mapHeaders } from '@/lib/transfer/table/headers';
import type { ColumnMapping } from '@/lib/transfer/table/importFields';
import { inferMapping } from '@/lib/transfer/table/inferMapping';
import { splitDelimitedRows, splitListRows, type TableRow } from '@/lib/transfer/table/splitRows';

export interface ImportTable {
  /** Null when the text has no header row. */
  headers: string[] | null;
  /** The rows above the header. */
  titleRows: TableRow[];
  rows: TableRow[];
  columnCount: number;
  suggestedMapping: ColumnMapping;
}

/** Enough rows to tell that the text is past the limit. */
const MAX_SPLIT_ROW_COUNT = LIMITS.importRowCount + LEADING_ROW_COUNT + 1;

// UTF-16 without a byte order mark is valid UTF-8 with NULs. U+FFFD marks earlier damage.
const BINARY_PATTERN = /[\0\ufffd]/;
const INVISIBLE_PATTERN = /[\ufeff\u200b]/g;

function suggestMapping(headers: string[] | null, rows: TableRow[], columnCount: number) {
  if (columnCount === 1) return { name: 0 };
  return headers ? mapHeaders(headers) : inferMapping(rows, columnCount);
}

/** Splits a file's text or pasted text into rows, and suggests what each column holds. */
export function parseTable(source: string): { table: ImportTable } | { problem: SourceProblem } {
  if (source.length > LIMITS.importByteCount) return { problem: { code: 'tooLarge' } };
  if (BINARY_PATTERN.test(source)) return { problem: { code: 'notUtf8' } };

  const text = source.replace(INVISIBLE_PATTERN, '').replace(/\r\n?/g, '\n').trimEnd();
  const { delimiter, headerIndex } = detectLayout(text);
  const allRows =
    delimiter === null
      ? splitListRows(text, MAX_SPLIT_ROW_COUNT)
      : splitDelimitedRows(text, delimiter, MAX_SPLIT_ROW_COUNT);

  const brokenRow = allRows.find((row) => row.hasQuoteError);
  if (brokenRow) return { problem: { code: 'unclosedQuote', lineNumber: brokenRow.lineNumber } };

  const headers = headerIndex === null ? null : (allRows[headerIndex]?.cells ?? null);
  const titleRows = allRows.slice(0, headerIndex ?? 0);
  const rows = allRows.slice(headerIndex === null ? 0 : headerIndex + 1);
  if (rows.length === 0) return { problem: { code: 'empty' } };
  if (rows.length > LIMITS.importRowCount) return { problem: { code: 'tooManyRows' } };

  const columnCount = headers?.length ?? Math.max(...rows.map((row) => row.cells.length));
  if (columnCount > MAX_COLUMN_COUNT) return { problem: { code: 'tooManyColumns' } };

  const suggestedMapping = suggestMapping(headers, rows, columnCount);
  return { table: { headers, titleRows, rows, columnCount, suggestedMapping } };
}
