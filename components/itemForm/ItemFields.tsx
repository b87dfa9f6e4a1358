import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { CategoryRow } from '@/components/foods/CategoryRow';
import { FoodPicker } from '@/components/foods/FoodPicker';
import { AmountCard } from '@/components/itemForm/AmountCard';
import { BestBeforeBanner } from '@/components/itemForm/BestBeforeBanner';
import { FrozenDateRow } from '@/components/itemForm/FrozenDateRow';
import { useFieldChanges } from '@/components/itemForm/hooks/useFieldChanges';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { LocationRow } from '@/components/itemForm/LocationRow';
import { PriceRow } from '@/components/itemForm/PriceRow';
import { TextRow } from '@/components/itemForm/TextRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRecords } from '@/hooks/useHousehold';
import { storageMonthsInputSchema } from '@/lib/domain/foods/foodFormSchema';

interface ItemFieldsProps {
  form: ItemForm;
  mode: 'add' | 'edit';
  /** Shown under the quantity and the unit. */
  amountNotice?: ReactNode;
}

/** The fields that Add item and Edit item share. */
export function ItemFields({ form, mode, amountNotice }: ItemFieldsProps) {
  const { control, setValue, clearErrors } = form;
  const { changeFood } = useFieldChanges(form);
  const { errors } = useFormState({ control, name: ['food', 'foodQuery'] });
  const [food, storageMonthsText] = useWatch({ control, name: ['food', 'storageMonths'] });
  const foodType = useRecords('foodTypes').get(food?.id ?? '');
  const isNewFood = food !== null && !foodType;
  const storageMonths = isNewFood
    ? storageMonthsInputSchema.safeParse(storageMonthsText).data
    : foodType?.storage_months;

  function changeFoodQuery(query: string) {
    setValue('foodQuery', query, { shouldDirty: true });
    clearErrors(['food', 'foodQuery']);
  }

  return (
    <>
      <FoodPicker
        value={food}
        onChange={changeFood}
        onQueryChange={changeFoodQuery}
        placeholder={mode === 'edit' ? 'Change to another food' : undefined}
        hasRecentFoods={mode === 'add'}
        error={(errors.foodQuery ?? errors.food)?.message}
      />
      <AmountCard form={form} isNewFood={isNewFood} />
      {amountNotice}
      <RowGroup>
        {isNewFood && (
          <CategoryRow
            value={food.category}
            onChange={(category) => setValue('food', { ...food, category }, { shouldDirty: true })}
          />
        )}
        <LocationRow form={form} />
        <FrozenDateRow form={form} />
        <PriceRow form={form} />
      </RowGroup>
      {storageMonths !== undefined && (
        <BestBeforeBanner form={form} storageMonths={storageMonths} />
      )}
      <RowGroup>
        <TextRow form={form} name="label" />
        <TextRow form={form} name="note" />
      </RowGroup>
    </>
  );
}
