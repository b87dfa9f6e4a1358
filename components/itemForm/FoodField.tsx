import { useFormState, useWatch } from 'react-hook-form';

import { FoodPicker } from '@/components/foods/FoodPicker';
import { useFieldChanges } from '@/components/itemForm/hooks/useFieldChanges';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';

export function FoodField({ form, mode }: { form: ItemForm; mode: 'add' | 'edit' }) {
  const { control, setValue, clearErrors } = form;
  const { changeFood } = useFieldChanges(form);
  const { errors } = useFormState({ control, name: ['food', 'foodQuery'] });
  const food = useWatch({ control, name: 'food' });

  function changeFoodQuery(query: string) {
    setValue('foodQuery', query, { shouldDirty: true });
    clearErrors(['food', 'foodQuery']);
  }

  return (
    <FoodPicker
      value={food}
      onChange={changeFood}
      onQueryChange={changeFoodQuery}
      placeholder={mode === 'edit' ? 'Change to another food' : undefined}
      hasRecentFoods={mode === 'add'}
      error={(errors.foodQuery ?? errors.food)?.message}
    />
  );
}
