import { memo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CategoryRow } from '@/components/foods/CategoryRow';
import { AmountCard } from '@/components/itemForm/AmountCard';
import { BestBeforeBanner } from '@/components/itemForm/BestBeforeBanner';
import { FoodField } from '@/components/itemForm/FoodField';
import { FrozenDateRow } from '@/components/itemForm/FrozenDateRow';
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

/** The fields that Add item and Edit item share. Each subscribes to its own part of `form`. */
export const ItemFields = memo(function ItemFields({ form, mode, amountNotice }: ItemFieldsProps) {
  const { control, setValue } = form;
  const [food, storageMonthsText] = useWatch({ control, name: ['food', 'storageMonths'] });
  const foodType = useRecords('foodTypes').get(food?.id ?? '');
  const isNewFood = food !== null && !foodType;
  const storageMonths = isNewFood
    ? storageMonthsInputSchema.safeParse(storageMonthsText).data
    : foodType?.storage_months;

  return (
    <>
      <FoodField form={form} mode={mode} />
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
});
