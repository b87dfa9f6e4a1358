import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { useMealActions } from '@/components/meals/hooks/useMealActions';
import type { ChoiceOption } from '@/components/ui/ChoiceSheet';
import { closeRoute } from '@/components/ui/closeRoute';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

const DELETION_MESSAGES: Record<MealPlan['status'], string> = {
  planned: 'The meal and its reminder are removed for everyone. Its food stays in the inventory.',
  cooked: 'The meal is removed for everyone. Its food still counts as eaten.',
  cancelled: 'The meal is removed for everyone.',
};

/** Returns a function that opens the meal's less common actions. */
export function useMealMenu(mealPlan: MealPlan): () => Promise<void> {
  const checkWriteAccess = useWriteGuard();
  const choose = useChoice();
  const confirm = useConfirm();
  const { setThawing, cancelMeal, reopenMeal, deleteMeal } = useMealActions();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${getMealTitle(mealPlan)}?`,
      message: DELETION_MESSAGES[mealPlan.status],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deleteMeal(mealPlan))) closeRoute();
  }

  return async function openMenu() {
    if (!checkWriteAccess()) return;

    const options: ChoiceOption<() => unknown>[] = [];
    if (mealPlan.status === 'planned' && mealPlan.taken_out_at !== null) {
      options.push({
        label: 'Still in the freezer',
        subtitle: 'Turns the reminder back on',
        icon: 'snow-outline',
        value: () => setThawing(mealPlan, false),
      });
    }
    if (mealPlan.status === 'planned') {
      options.push({
        label: 'Cancel meal',
        subtitle: 'Frees its food for other meals',
        icon: 'close-circle-outline',
        value: () => cancelMeal(mealPlan),
      });
    }
    if (mealPlan.status === 'cooked') {
      options.push({
        label: 'Mark as not cooked',
        subtitle: 'Puts its food back in the inventory',
        icon: 'arrow-undo-outline',
        value: () => reopenMeal(mealPlan),
      });
    }
    options.push({
      label: 'Delete meal',
      icon: 'trash-outline',
      isDestructive: true,
      value: confirmDeletion,
    });

    const runAction = await choose({ title: getMealTitle(mealPlan), options });
    await runAction?.();
  };
}
