import { unitPriceSchema } from '@/lib/domain/records/item';
import { calculateItemValue } from '@/lib/domain/value';
import { type ItemFormValues, quantityInputSchema } from '@/lib/itemForm/createItemFormSchema';
import { calculateUnitPrice } from '@/lib/itemForm/priceInput';

/** Returns what saving would store. Each amount is null while its input is empty or invalid. */
export function calculateFormAmounts(values: Pick<ItemFormValues, 'quantity' | 'price'>) {
  const quantity = quantityInputSchema.safeParse(values.quantity).data ?? null;
  if (quantity === null) return { quantity, unitPrice: null, value: null };

  const unitPrice =
    unitPriceSchema.safeParse(calculateUnitPrice(values.price, quantity)).data ?? null;
  return { quantity, unitPrice, value: calculateItemValue({ quantity, unit_price: unitPrice }) };
}
