import { findPriceNumber, parseAmount } from '@/lib/transfer/cells/parseAmount';
import { DATE_ORDERS, type DateOrder, listDateReadings } from '@/lib/transfer/cells/parseDate';
import { type DecimalSeparator, listNumberReadings } from '@/lib/transfer/cells/parseNumber';
import { mapInChunks } from '@/lib/transfer/mapInChunks';
import type { RowValues } from '@/lib/transfer/table/readRowValues';

export interface DetectedFormats {
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator | undefined;
}

const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

/** Removes the candidates under which a cell is invalid. A cell that is always invalid proves nothing. */
function narrowCandidates<Candidate extends string>(
  candidates: Candidate[],
  readings: Partial<Record<Candidate, unknown>>,
): Candidate[] {
  const isValid = Object.values(readings).some((reading) => reading !== undefined);
  return isValid ? candidates.filter((candidate) => readings[candidate] !== undefined) : candidates;
}

/** A convention is detected only when it is the single one that fits every cell of the list. */
export async function detectFormats(rows: readonly RowValues[]): Promise<DetectedFormats> {
  let dateOrders = [...DATE_ORDERS];
  let separators = [...DECIMAL_SEPARATORS];

  await mapInChunks(rows, ({ frozenOn, bestBefore, quantity, price }) => {
    for (const dateText of [frozenOn, bestBefore]) {
      if (dateText) dateOrders = narrowCandidates(dateOrders, listDateReadings(dateText));
    }
    const numberTexts = [
      quantity && parseAmount(quantity)?.numberText,
      price && findPriceNumber(price),
    ];
    for (const numberText of numberTexts) {
      if (numberText) separators = narrowCandidates(separators, listNumberReadings(numberText));
    }
  });

  return {
    dateOrder: dateOrders.length === 1 ? dateOrders[0] : undefined,
    decimalSeparator: separators.length === 1 ? separators[0] : undefined,
  };
}
