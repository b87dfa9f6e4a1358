import Papa from 'papaparse';

import { getItemBestBefore } from '@/lib/domain/expiry';
import { findCompartment } from '@/lib/domain/locations';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { Item } from '@/lib/domain/records/item';
import {
  type DecimalSeparator,
  isAmbiguousNumber,
  listNumberReadings,
} from '@/lib/transfer/cells/parseNumber';
import { escapeSpreadsheetText } from '@/lib/transfer/cells/spreadsheetText';
import { mapInChunks } from '@/lib/transfer/mapInChunks';
import { EXPORT_HEADERS } from '@/lib/transfer/table/headers';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** 1.814 is written as 1.8140, which no reader can take for a thousands separator. */
function formatNumber(value: number, decimalSeparator: DecimalSeparator): string {
  const text = String(value).replace('.', decimalSeparator);
  return isAmbiguousNumber(listNumberReadings(text)) ? `${text}0` : text;
}

function createCells(item: Item, data: HouseholdData, decimalSeparator: DecimalSeparator) {
  const foodType = data.foodTypes.get(item.food_type_id);
  const freezer = data.freezers.get(item.freezer_id);
  const compartment = freezer && findCompartment(freezer, item.compartment_id);
  return [
    escapeSpreadsheetText(foodType?.name ?? ''),
    escapeSpreadsheetText(item.label ?? ''),
    formatNumber(item.quantity, decimalSeparator),
    item.unit,
    item.frozen_on,
    foodType ? getItemBestBefore(item, foodType) : item.best_before_override,
    escapeSpreadsheetText(freezer?.name ?? ''),
    escapeSpreadsheetText(compartment?.name ?? ''),
    item.unit_price === null ? '' : formatNumber(item.unit_price, decimalSeparator),
    escapeSpreadsheetText(item.note ?? ''),
    foodType?.storage_months,
    foodType?.category,
  ];
}

/** A spreadsheet that uses a decimal comma expects semicolons between the cells. */
export async function createInventoryCsv(
  data: HouseholdData,
  decimalSeparator: DecimalSeparator,
): Promise<string> {
  const config = { delimiter: decimalSeparator === ',' ? ';' : ',' };
  const items = [...data.items.values()].sort(
    (left, right) => Date.parse(left.frozen_on) - Date.parse(right.frozen_on),
  );
  const lines = await mapInChunks(items, (item) =>
    Papa.unparse([createCells(item, data, decimalSeparator)], config),
  );
  return `${BYTE_ORDER_MARK}${[Papa.unparse([EXPORT_HEADERS], config), ...lines].join('\r\n')}\r\n`;
}
