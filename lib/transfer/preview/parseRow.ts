import type { z } from 'zod';

import { isCountableUnit } from '@/lib/domain/quantity';
import { quantitySchema, type Unit } from '@/lib/domain/records/fields';
import {
  FOOD_CATEGORIES,
  type FoodCategory,
  foodNameSchema,
  storageMonthsSchema,
} from '@/lib/domain/records/foodType';
import { locationNameSchema } from '@/lib/domain/records/freezer';
import { itemFieldsSchema, unitPriceSchema } from '@/lib/domain/records/item';
import { findUnit } from '@/lib/transfer/cells/units';
import { RowError, type RowNotice, type RowProblem } from '@/lib/transfer/importProblems';
import type { Amount, CellReader } from '@/lib/transfer/preview/CellReader';
import type { ImportField } from '@/lib/transfer/table/importFields';
import type { RowValues } from '@/lib/transfer/table/readRowValues';

/** A row's valid values, before its names are matched to the household's records. */
export interface ParsedRow {
  name: string;
  quantity: number;
  unit: Unit;
  unitPrice: number | null;
  frozenOn: string | null;
  bestBefore: string | null;
  freezerName: string | null;
  compartmentName: string | null;
  label: string | null;
  note: string | null;
  storageMonths: number | null;
  category: FoodCategory | null;
  notices: RowNotice[];
}

function validateValue<Value>(field: ImportField, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const schemaMessage = result.error.issues[0]?.message ?? '';
  throw new RowError({ code: 'outOfRange', field, schemaMessage });
}

function readText(values: RowValues, field: ImportField, schema: z.ZodType<string | null>) {
  return values[field] === undefined ? null : validateValue(field, schema, values[field]);
}

function readAmount({ quantity, unit }: RowValues, reader: CellReader): Amount {
  if (quantity !== undefined) return reader.readAmount(quantity, unit);

  const defaultUnit = unit === undefined ? 'pcs' : findUnit(unit)?.unit;
  if (!defaultUnit || !isCountableUnit(defaultUnit)) throw new RowError({ code: 'missingAmount' });
  return { quantity: 1, unit: defaultUnit, sourceQuantity: 1 };
}

function parseValues(values: RowValues, reader: CellReader, today: string): ParsedRow {
  const { name, price, frozenOn, bestBefore, storageMonths } = values;
  if (!name) throw new RowError({ code: 'missingName' });

  const amount = readAmount(values, reader);
  const quantity = validateValue('quantity', quantitySchema, amount.quantity);
  const frozen = frozenOn ? reader.readFrozenDate(frozenOn) : null;

  const notices: RowNotice[] = [];
  if (values.quantity === undefined) notices.push('defaultAmount');
  if (!frozen) notices.push('defaultDate');
  if (frozen?.isYearAssumed) notices.push('assumedYear');
  if (frozen && frozen.date > today) notices.push('futureDate');

  return {
    name: validateValue('name', foodNameSchema, name.replace(/[\n\t]+/g, ' ')),
    quantity,
    unit: amount.unit,
    unitPrice: price
      ? validateValue('price', unitPriceSchema, reader.readUnitPrice(price, amount))
      : null,
    frozenOn: frozen?.date ?? null,
    bestBefore: bestBefore ? reader.readBestBefore(bestBefore) : null,
    freezerName: readText(values, 'freezer', locationNameSchema),
    compartmentName: readText(values, 'compartment', locationNameSchema),
    label: readText(values, 'label', itemFieldsSchema.shape.label),
    note: readText(values, 'note', itemFieldsSchema.shape.note),
    storageMonths: storageMonths
      ? validateValue('storageMonths', storageMonthsSchema, Number(storageMonths.replace(',', '.')))
      : null,
    category: FOOD_CATEGORIES.find((each) => each === values.category?.toLowerCase()) ?? null,
    notices,
  };
}

export function parseRow(
  values: RowValues,
  reader: CellReader,
  today: string,
): { row: ParsedRow } | { problem: RowProblem } {
  try {
    return { row: parseValues(values, reader, today) };
  } catch (error) {
    if (error instanceof RowError) return { problem: error.problem };
    throw error;
  }
}
