import type { DateOrder, DateReadings } from '@/lib/transfer/cells/parseDate';
import type { DecimalSeparator, NumberReadings } from '@/lib/transfer/cells/parseNumber';

/** A price is for the whole row, for one of the row's unit, or for a kilogram of a weight. */
export type PriceBasis = 'total' | 'unit' | 'kilogram';

/** The conventions that decide how an ambiguous cell is read. */
export interface Formats {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  priceBasis: PriceBasis;
  weightUnit: 'g' | 'kg' | 'lb' | 'oz';
}

/** A convention that the list does not reveal, with the first cell that depends on it. */
export type FormatQuestion = { text: string } & (
  | { format: 'dateOrder'; readings: DateReadings }
  | { format: 'decimalSeparator'; readings: NumberReadings }
  | { format: 'priceBasis' }
  | { format: 'weightUnit' }
);
