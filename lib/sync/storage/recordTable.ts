import { z } from 'zod';

/**
 * Objects of one shape, stored by column. A column lists each distinct value once, which makes a
 * shard about a third of its plain JSON and still decodes at the speed of `JSON.parse`.
 */
export interface RecordTable {
  rowCount: number;
  columns: Record<string, Column>;
}

/** `indexes` holds each row's index into `values`. A column of objects is a table of its own. */
type Column = { values: unknown[]; indexes: number[] } | RecordTable;

type Row = Record<string, unknown>;

// Checking each element of these arrays would double the time that start-up takes to read them.
const uncheckedArraySchema = z.custom<never[]>(Array.isArray);

export const recordTableSchema: z.ZodType<RecordTable> = z.lazy(() =>
  z.object({
    rowCount: z.int().positive(),
    columns: z.record(
      z.string(),
      z.union([
        z.object({ values: uncheckedArraySchema, indexes: uncheckedArraySchema }),
        recordTableSchema,
      ]),
    ),
  }),
);

function isRow(value: unknown): value is Row {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function encodeColumn(cells: unknown[]): Column {
  if (cells.every(isRow)) return encodeTable(cells);

  const values: unknown[] = [];
  const indexesByKey = new Map<unknown, number>();
  const indexes = cells.map((cell) => {
    const key = typeof cell === 'object' && cell !== null ? JSON.stringify(cell) : cell;
    const index = indexesByKey.get(key) ?? values.push(cell) - 1;
    indexesByKey.set(key, index);
    return index;
  });
  return { values, indexes };
}

export function encodeTable(rows: Row[]): RecordTable {
  const fields = Object.keys(rows[0] ?? {});
  const columns = fields.map((field) => [field, encodeColumn(rows.map((row) => row[field]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

function decodeColumn(column: Column): unknown[] {
  return 'columns' in column
    ? decodeTable(column)
    : column.indexes.map((index) => column.values[index]);
}

export function decodeTable({ rowCount, columns }: RecordTable): Row[] {
  const rows = Array.from({ length: rowCount }, (): Row => ({}));
  for (const [field, column] of Object.entries(columns)) {
    const cells = decodeColumn(column);
    if (cells.length !== rowCount || cells.includes(undefined)) {
      throw new RangeError(`Column ${field} does not have ${rowCount} values`);
    }
    rows.forEach((row, rowIndex) => {
      row[field] = cells[rowIndex];
    });
  }
  return rows;
}
