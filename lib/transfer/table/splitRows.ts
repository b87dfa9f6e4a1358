import Papa from 'papaparse';

export interface TableRow {
  /** The line of the text on which the row starts, counted from 1. */
  lineNumber: number;
  /** Trimmed, and without trailing empty cells. */
  cells: string[];
  /** True when a misplaced quotation mark may have merged later lines into this row. */
  hasQuoteError: boolean;
}

const LIST_MARKER_PATTERN = /^(?:(?:[-*+–—]\s|[•◦·▪☐☑✓]|\[[ x]?\]|\d+[.)]\s)\s*)+/i;

function countLineBreaks(cells: readonly string[]): number {
  return cells.join('').split('\n').length - 1;
}

/** Returns the first `maxRowCount` non-empty rows. `text` must have LF line endings. */
export function splitDelimitedRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): TableRow[] {
  const rows: TableRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const cells = data.map((cell) => cell.trim());
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) rows.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
      lineNumber += 1 + countLineBreaks(data);
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Returns a one-cell row for each non-empty line, without its bullet, number or enclosing quotes. */
export function splitListRows(text: string, maxRowCount: number): TableRow[] {
  const rows: TableRow[] = [];
  for (const [index, line] of text.split('\n').entries()) {
    const unquotedLine = line.trim().replace(/^"([^"]*)"$/, '$1');
    const cell = unquotedLine.replace(LIST_MARKER_PATTERN, '').trim();
    if (cell !== '') rows.push({ lineNumber: index + 1, cells: [cell], hasQuoteError: false });
    if (rows.length >= maxRowCount) break;
  }
  return rows;
}
