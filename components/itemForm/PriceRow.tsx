import { useController, useWatch } from 'react-hook-form';

import { ExpandableRow } from '@/components/itemForm/ExpandableRow';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { type Formatter, getUnitLabel } from '@/lib/domain/createFormatter';
import { isCountableUnit } from '@/lib/domain/quantity';
import { calculateFormAmounts } from '@/lib/itemForm/calculateFormAmounts';
import type { ItemFormValues } from '@/lib/itemForm/createItemFormSchema';
import { calculateInitialAmount, type PriceInput } from '@/lib/itemForm/priceInput';

type PriceValues = Pick<ItemFormValues, 'quantity' | 'unit' | 'price'>;

function formatPriceSummary(values: PriceValues, { formatMoney }: Formatter): string {
  const { quantity, unitPrice, value } = calculateFormAmounts(values);
  if (unitPrice === null || value === null) return 'Add a price';
  if (values.price.mode === 'total') return `${formatMoney(value)} in total`;
  if (quantity === 1) return formatMoney(value);

  const unitSuffix = isCountableUnit(values.unit) ? ' each' : `/${values.unit}`;
  return `${formatMoney(unitPrice, values.unit === 'g' ? 4 : 2)}${unitSuffix} = ${formatMoney(value)}`;
}

function getPriceText(values: PriceValues, { formatDecimalInput }: Formatter): string {
  if (values.price.text !== null) return values.price.text;
  const amount = calculateInitialAmount(values.price, calculateFormAmounts(values).quantity ?? 0);
  return amount === null ? '' : formatDecimalInput(amount);
}

export function PriceRow({ form: { control } }: { form: ItemForm }) {
  const formatter = useFormatter();
  const currency = useHousehold((state) => state.household.currency);
  const [quantity, unit] = useWatch({ control, name: ['quantity', 'unit'] });
  const {
    field: { ref, value: price, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name: 'price' });
  const values = { quantity, unit, price };

  function changePrice(changes: Partial<PriceInput>) {
    onChange({ ...price, ...changes });
    markTouched();
  }

  return (
    <ExpandableRow
      icon="pricetag-outline"
      title="Price"
      value={formatPriceSummary(values, formatter)}
      hasError={Boolean(error)}
    >
      <SegmentedControl
        label="The price is"
        variant="inset"
        options={[
          { value: 'unit', label: `Per ${getUnitLabel(unit, 1)}` },
          { value: 'total', label: 'In total' },
        ]}
        value={price.mode}
        onChange={(mode) => changePrice({ mode })}
      />
      <TextField
        ref={ref}
        label="Price"
        isLabelHidden
        autoFocus
        keyboardType="decimal-pad"
        returnKeyType="done"
        suffix={currency}
        value={getPriceText(values, formatter)}
        onChangeText={(text) => changePrice({ text })}
        error={error?.message}
      />
    </ExpandableRow>
  );
}
