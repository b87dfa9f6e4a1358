import { describeRedatedItems } from '@/components/foods/foodMessages';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { countRedatedItems } from '@/lib/domain/foods/countRedatedItems';
import type { FoodTypeFields } from '@/lib/domain/records/foodType';
import type { FoodReference } from '@/lib/mutations/commands';
import { createEdit } from '@/lib/mutations/edits';

/** Each function resolves with whether the food was saved. */
export function useSaveFood() {
  const { store } = useHouseholdClient();
  const formatter = useFormatter();
  const runCommands = useRunCommands();

  return {
    addFood(food: FoodReference): Promise<boolean> {
      return runCommands([{ type: 'createFoodType', arguments: food }], {
        successMessage: `Added ${food.name}`,
      });
    },

    async editFood(original: FoodReference, fields: FoodTypeFields): Promise<boolean> {
      const edit = createEdit(original, fields);
      if (Object.keys(edit.next).length === 0) return true;

      const monthCount = edit.next.storage_months;
      const itemCount = monthCount
        ? countRedatedItems(store.getState().data, new Map([[original.id, monthCount]]))
        : 0;
      const message = `Saved ${fields.name}`;
      return runCommands([{ type: 'editFoodType', arguments: { food: original, edit } }], {
        successMessage:
          itemCount > 0 ? `${message}. ${describeRedatedItems(itemCount, formatter)}` : message,
      });
    },
  };
}
