import { describeFoodUsage } from '@/components/foods/foodMessages';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import type { FoodType } from '@/lib/domain/records/foodType';
import { createFoodReference } from '@/lib/mutations/commandBuilders';

/** Returns a function that deletes a custom food with Undo, and resolves with whether it did. */
export function useDeleteFood(): (foodType: FoodType) => Promise<boolean> {
  const { store } = useHouseholdClient();
  const formatter = useFormatter();
  const runCommands = useRunCommands();
  const askConfirmation = useConfirm();

  return async function deleteFood(foodType) {
    const usage = describeFoodUsage(foodType.id, store.getState().data, formatter);
    if (usage !== null) {
      const title = 'This food can’t be deleted yet';
      await askConfirmation({ title, message: usage, confirmLabel: 'OK', cancelLabel: null });
      return false;
    }

    return runCommands([{ type: 'deleteFoodType', arguments: { food_type_id: foodType.id } }], {
      successMessage: `Deleted ${foodType.name}`,
      undoCommands: [{ type: 'createFoodType', arguments: createFoodReference(foodType) }],
    });
  };
}
