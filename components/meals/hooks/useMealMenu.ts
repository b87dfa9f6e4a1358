import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { useMealActions } from '@/components/meals/hooks/useMealActions';
import type { ChoiceOption } from '@/components/ui/ChoiceSheet';
import { closeRoute } from '@/components/ui/closeRoute';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import type { MealPlan } from '@/lib/domain/records/mealPlan';
import type { ItemRemoval } from '@/lib/mutations/commands';

const DELETION_MESSAGES: Record<MealPlan['status'], string> = {
  planned:
    'The meal and its reminder are removed for everyone. Food in the freezer stays in the inventory.',
  cooked: 'The meal is removed for everyone. Its food still counts as eaten.',
  cancelled: 'The meal is removed for everyone.',
};

const THAWED_FOOD_OPTIONS: ChoiceOption<ItemRemoval['reason'] | 'none'>[] = [
  { value: 'none', label: 'Back in the freezer', icon: 'snow-outline' },
  { value: 'taken_out', label: 'Used for something else', icon: 'restaurant-outline' },
  { value: 'discarded', label: 'Thrown away', icon: 'trash-outline' },
];

/** Returns a function that opens the meal's less common actions. */
export function useMealMenu(mealPlan: MealPlan): () => Promise<void> {
  const checkWriteAccess = useWriteGuard();
  const chooseOption = useChoice();
  const askConfirmation = useConfirm();
  const { setThawing, cancelMeal, markNotCooked, deleteMeal } = useMealActions();

  /** Asks first about a thawing meal's food, which is out of the freezer but not yet deducted. */
  async function cancelOrDeleteMeal(runAction: typeof cancelMeal): Promise<boolean> {
    const { status, taken_out_at, lines } = mealPlan;
    if (status !== 'planned' || taken_out_at === null || lines.length === 0) {
      return runAction(mealPlan, null);
    }
    const reason = await chooseOption({
      title: 'What happened to the thawed food?',
      options: THAWED_FOOD_OPTIONS,
    });
    if (reason === null) return false;
    return runAction(mealPlan, reason === 'none' ? null : { reason, amounts: lines });
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: `Delete ${getMealTitle(mealPlan)}?`,
      message: DELETION_MESSAGES[mealPlan.status],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await cancelOrDeleteMeal(deleteMeal))) closeRoute();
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
        value: () => cancelOrDeleteMeal(cancelMeal),
      });
    }
    if (mealPlan.status === 'cooked') {
      options.push({
        label: 'Mark as not cooked',
        subtitle: 'Puts its food back in the inventory',
        icon: 'arrow-undo-outline',
        value: () => markNotCooked(mealPlan),
      });
    }
    options.push({
      label: 'Delete meal',
      icon: 'trash-outline',
      isDestructive: true,
      value: confirmDeletion,
    });

    const runAction = await chooseOption({ title: getMealTitle(mealPlan), options });
    await runAction?.();
  };
}
