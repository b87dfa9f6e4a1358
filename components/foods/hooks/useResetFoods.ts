import { describeRedatedItems } from '@/components/foods/foodMessages';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { countRedatedItems } from '@/lib/domain/foods/countRedatedItems';
import { differsFromDefaults, getFoodDefaults } from '@/lib/domain/foods/foodDefaults';
import { splitIntoBatches } from '@/lib/mutations/commandBuilders';
import type { Command } from '@/lib/mutations/commands';

/** Returns a function that asks, and then restores every changed predefined food. */
export function useResetFoods(): () => Promise<void> {
  const { store } = useHouseholdClient();
  const formatter = useFormatter();
  const checkWriteAccess = useWriteGuard();
  const runCommands = useRunCommands();
  const askConfirmation = useConfirm();

  return async function resetFoods() {
    if (!checkWriteAccess()) return;
    const { data } = store.getState();
    const changedFoodTypes = [...data.foodTypes.values()].filter(differsFromDefaults);
    const defaultMonths = new Map(
      changedFoodTypes.map((foodType) => [foodType.id, getFoodDefaults(foodType).storage_months]),
    );
    const foodCountText = formatter.formatCount(changedFoodTypes.length, 'food');
    const dateNotice = describeRedatedItems(countRedatedItems(data, defaultMonths), formatter);
    const isConfirmed = await askConfirmation({
      title: 'Reset to defaults?',
      message: `This undoes your changes to ${foodCountText}. Foods that you added are kept. ${dateNotice}`,
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const commands = splitIntoBatches([...defaultMonths.keys()]).map((food_type_ids): Command => ({
      type: 'resetFoodTypes',
      arguments: { food_type_ids },
    }));
    await runCommands(commands, { successMessage: `Reset ${foodCountText}` });
  };
}
