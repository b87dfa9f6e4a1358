import { useWatch } from 'react-hook-form';

import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import type { Item } from '@/lib/domain/records/item';
import { calculateItemValue } from '@/lib/domain/value';
import { calculateFormAmounts } from '@/lib/itemForm/calculateFormAmounts';
import { createFixedTotalInput } from '@/lib/itemForm/priceInput';

/** Shows what a change of unit does to the value, which differs only after a typed price. */
export function ValueChangeBanner({ form, item }: { form: ItemForm; item: Item }) {
  const { formatMoney } = useFormatter();
  const [quantity, unit, price] = useWatch({
    control: form.control,
    name: ['quantity', 'unit', 'price'],
  });
  const previousValue = calculateItemValue(item);
  const { value } = calculateFormAmounts({ quantity, price });
  if (unit === item.unit || value === null || previousValue === null) return null;

  const previousText = formatMoney(previousValue);
  if (formatMoney(value) === previousText) {
    return <Banner icon="pricetag" message={`The value stays ${previousText}.`} />;
  }

  function setTotalPrice(total: number) {
    form.setValue('price', createFixedTotalInput(total), { shouldDirty: true });
  }

  return (
    <Banner
      tone="expiring"
      icon="pricetag"
      message={`With the new unit, the value becomes ${formatMoney(value)}.`}
      action={{ label: `Keep ${previousText}`, onPress: () => setTotalPrice(previousValue) }}
    />
  );
}
