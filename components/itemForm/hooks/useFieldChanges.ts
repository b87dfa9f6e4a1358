import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { getDefaultQuantity } from '@/lib/domain/quantity';
import type { Unit } from '@/lib/domain/records/fields';
import { getInitialUnit } from '@/lib/itemForm/getInitialUnit';
import { convertPrice } from '@/lib/itemForm/priceInput';
import type { FoodReference } from '@/lib/mutations/commands';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The changes that also affect other fields. */
export function useFieldChanges({ getValues, setValue, getFieldState }: ItemForm) {
  const { store } = useHouseholdClient();
  const { formatDecimalInput } = useFormatter();

  function applyUnit(unit: Unit) {
    const { isQuantityDefault, price, priceBasis } = getValues();
    setValue('unit', unit, CHANGE_OPTIONS);
    if (isQuantityDefault) {
      setValue('quantity', formatDecimalInput(getDefaultQuantity(unit)), CHANGE_OPTIONS);
    }
    if (price.text === null) {
      const nextPrice = convertPrice(priceBasis, unit);
      const { mode } = getFieldState('price').isTouched ? price : nextPrice;
      setValue('price', { ...nextPrice, mode }, { shouldDirty: true });
    }
  }

  return {
    changeFood(food: FoodReference) {
      setValue('food', food, CHANGE_OPTIONS);
      setValue('storageMonths', String(food.storage_months), CHANGE_OPTIONS);
      if (getValues('isUnitDefault')) {
        applyUnit(getInitialUnit(food, store.getState().data.stockRules));
      }
    },

    changeUnit(unit: Unit) {
      setValue('isUnitDefault', false);
      applyUnit(unit);
    },

    changeQuantity(text: string) {
      setValue('isQuantityDefault', false);
      setValue('quantity', text, {
        shouldDirty: true,
        shouldValidate: getFieldState('quantity').invalid,
      });
    },
  };
}
