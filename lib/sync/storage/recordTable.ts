import { z } from 'zod';

/**
 * Objects of one shape, stored by column. A column lists each distinct value once, which keeps a
 * shard small without the cost of decompressing it in JavaScript at start-up.
 */
interface RecordTable {
  rowCount: number;
  columns: Record<string, Column>;
}

/**
 * `indexes` holds each row's index into `values`, and is left out when there is one value in all
 * or one for each row. A column of objects is a table of its own.
 */
type Column = { values: unknown[]; indexes?: number[] } | RecordTable;

type Row = Record<string, unknown>;

// Checking each element of these arrays would double the time that start-up takes to read them.
const uncheckedArraySchema = z.custom<never[]>(Array.isArray);

export const recordTableSchema: z.ZodType<RecordTable> = z.lazy(() =>
  z.object({
    rowCount: z.int().positive(),
    columns: z.record(
      z.string(),
      z.union([
        z.object({ values: uncheckedArraySchema, indexes: uncheckedArraySchema.optional() }),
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
  return values.length === 1 || values.length === cells.length ? { values } : { values, indexes };
}

export function encodeTable(rows: Row[]): RecordTable {
  const fields = Object.keys(rows[0] ?? {});
  const columns = fields.map((field) => [field, encodeColumn(rows.map((row) => row[field]))]);
  return { rowCount: rows.length, columns: Object.fromEntries(columns) };
}

function decodeColumn(column: Column, rowCount: number): unknown[] {
  if ('columns' in column) return decodeTable(column);

  const { values, indexes } = column;
  if (indexes) return indexes.map((index) => values[index]);
  return values.length === 1 ? new Array(rowCount).fill(values[0]) : values;
}

export function decodeTable({ rowCount, columns }: RecordTable): Row[] {
  const rows = Array.from({ length: rowCount }, (): Row => ({}));
  for (const [field, column] of Object.entries(columns)) {
    const cells = decodeColumn(column, rowCount);
    if (cells.length !== rowCount || cells.includes(undefined)) {
      throw new RangeError(`Column ${field} does not have ${rowCount} values`);
    }
    rows.forEach((row, rowIndex) => {
      row[field] = cells[rowIndex];
    });
  }
  return rows;
}
