import { useFormState, useWatch } from 'react-hook-form';

import { StorageMonthsField } from '@/components/foods/StorageMonthsField';
import { UnitSelector } from '@/components/foods/UnitSelector';
import { AmountStepper } from '@/components/household/AmountStepper';
import { ChosenFood } from '@/components/itemForm/ChosenFood';
import { useFieldChanges } from '@/components/itemForm/hooks/useFieldChanges';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';

export function AmountCard({ form, isNewFood }: { form: ItemForm; isNewFood: boolean }) {
  const { control, setValue } = form;
  const { changeQuantity, changeUnit } = useFieldChanges(form);
  const { errors } = useFormState({ control });
  const [food, storageMonths, quantity, unit] = useWatch({
    control,
    name: ['food', 'storageMonths', 'quantity', 'unit'],
  });

  function changeStorageMonths(text: string) {
    setValue('storageMonths', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <ChosenFood food={food} />
      <AmountStepper
        label="Quantity"
        value={quantity}
        unit={unit}
        onChange={changeQuantity}
        error={errors.quantity?.message}
      />
      <UnitSelector value={unit} onChange={changeUnit} />
      <FieldError message={errors.unit?.message} />
      {isNewFood && (
        <StorageMonthsField
          value={storageMonths}
          onChange={changeStorageMonths}
          error={errors.storageMonths?.message}
        />
      )}
    </Card>
  );
}
