import { useFormState, useWatch } from 'react-hook-form';

import { StorageMonthsField } from '@/components/foods/StorageMonthsField';
import { UnitSelector } from '@/components/foods/UnitSelector';
import { ChosenFood } from '@/components/itemForm/ChosenFood';
import { useFieldChanges } from '@/components/itemForm/hooks/useFieldChanges';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { useFormatter } from '@/hooks/useFormatter';
import { parseDecimal } from '@/lib/domain/parseDecimal';
import { stepQuantity } from '@/lib/domain/quantity';

export function AmountCard({ form, isNewFood }: { form: ItemForm; isNewFood: boolean }) {
  const { control, setValue } = form;
  const { formatDecimalInput } = useFormatter();
  const { changeQuantity, changeUnit } = useFieldChanges(form);
  const { errors } = useFormState({ control });
  const [food, storageMonths, quantityText, unit] = useWatch({
    control,
    name: ['food', 'storageMonths', 'quantity', 'unit'],
  });
  const quantity = parseDecimal(quantityText) ?? 0;

  function changeStorageMonths(text: string) {
    setValue('storageMonths', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <ChosenFood food={food} />
      {isNewFood && (
        <StorageMonthsField
          value={storageMonths}
          onChange={changeStorageMonths}
          error={errors.storageMonths?.message}
        />
      )}
      <QuantityStepper
        label="Quantity"
        value={quantityText}
        onChangeText={changeQuantity}
        canDecrement={stepQuantity(quantity, unit, -1) < quantity}
        onDecrement={() => changeQuantity(formatDecimalInput(stepQuantity(quantity, unit, -1)))}
        onIncrement={() => changeQuantity(formatDecimalInput(stepQuantity(quantity, unit, 1)))}
        error={errors.quantity?.message}
      />
      <UnitSelector value={unit} onChange={changeUnit} />
      <FieldError message={errors.unit?.message} />
    </Card>
  );
}
