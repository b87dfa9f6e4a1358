import { createDecimalInputSchema } from '@/lib/domain/parseDecimal';
import { isCountableUnit, roundQuantity } from '@/lib/domain/quantity';
import { quantitySchema } from '@/lib/domain/records/fields';
import type { Item } from '@/lib/domain/records/item';

export interface AmountShortcut {
  kind: 'one' | 'half' | 'all';
  quantity: number;
}

/** Lists the amounts that one tap can choose, the likeliest first. */
export function listAmountShortcuts({
  quantity,
  unit,
}: Pick<Item, 'quantity' | 'unit'>): [AmountShortcut, ...AmountShortcut[]] {
  const all = { kind: 'all', quantity } as const;
  if (isCountableUnit(unit)) return quantity > 1 ? [{ kind: 'one', quantity: 1 }, all] : [all];

  const halfQuantity = roundQuantity(quantity / 2);
  return halfQuantity < quantity ? [all, { kind: 'half', quantity: halfQuantity }] : [all];
}

/** The schema of a text field that takes all or part of `stockQuantity`. */
export function createAmountInputSchema(stockQuantity: number, excessMessage: string) {
  return createDecimalInputSchema(quantitySchema.max(stockQuantity, excessMessage));
}
