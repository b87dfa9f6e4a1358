import { useMemo } from 'react';

import { formatAmountShortcut } from '@/components/inventory/amountLabels';
import type { ChoiceOption } from '@/components/ui/ChoiceSheet';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import type { IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useTime';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import { type AmountShortcut, listAmountShortcuts } from '@/lib/domain/inventory/amounts';
import {
  listAffectedMeals,
  listUpcomingUses,
  type Removal,
} from '@/lib/domain/inventory/mealUsage';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { formatMealPurpose, formatMealTime } from '@/lib/domain/meals/mealText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

const MAX_LISTED_MEAL_COUNT = 4;

const SHORTCUT_ICONS: Record<AmountShortcut['kind'], IconName> = {
  one: 'remove-circle-outline',
  half: 'contrast',
  all: 'ellipse',
};

/** The sheets that come before a change to an item. A choice resolves with null on dismissal. */
export function useItemQuestions() {
  const householdClient = useHouseholdClient();
  const formatter = useFormatter();
  const today = useToday();
  const chooseOption = useChoice();
  const askConfirmation = useConfirm();

  return useMemo(() => {
    const listMealPlans = () => [...householdClient.store.getState().data.mealPlans.values()];

    function formatMealList(mealPlans: readonly MealPlan[]): string {
      const lines = mealPlans
        .slice(0, MAX_LISTED_MEAL_COUNT)
        .map(
          (mealPlan) =>
            `• ${formatMealTime(mealPlan, today, formatter)}: ${getMealTitle(mealPlan)}`,
        );
      const omittedCount = mealPlans.length - lines.length;
      if (omittedCount > 0) lines.push(`and ${formatter.formatCount(omittedCount, 'more meal')}`);
      return lines.join('\n');
    }

    return {
      /** Resolves with `none` at once when no meal in the next days uses the item. */
      async chooseMeal({ item, name }: InventoryEntry): Promise<MealPlan | 'none' | null> {
        const uses = listUpcomingUses(listMealPlans(), item.id, today);
        if (uses.length === 0) return 'none';

        const mealOptions = uses.map(({ mealPlan, line }): ChoiceOption<MealPlan> => ({
          value: mealPlan,
          label: `Yes, ${formatMealPurpose(mealPlan)}`,
          subtitle: `${formatMealTime(mealPlan, today, formatter)} · ${formatter.formatQuantity(line.quantity, line.unit)}`,
          icon: 'calendar-outline',
        }));
        return chooseOption<MealPlan | 'none'>({
          title: 'Is this for a planned meal?',
          message: `If so, ${name} is counted off when you mark the meal as cooked.`,
          options: [
            ...mealOptions,
            { value: 'none', label: 'No, for something else', icon: 'remove-circle-outline' },
          ],
        });
      },

      /** Resolves at once for a single piece. `custom` stands for an amount to be typed. */
      async chooseAmount(entry: InventoryEntry, title: string): Promise<number | 'custom' | null> {
        const shortcuts = listAmountShortcuts(entry.item);
        if (shortcuts.length === 1) return shortcuts[0].quantity;

        return chooseOption<number | 'custom'>({
          title,
          message: entry.name,
          options: [
            ...shortcuts.map((shortcut) => ({
              value: shortcut.quantity,
              label: formatAmountShortcut(shortcut, entry.item.unit, formatter),
              icon: SHORTCUT_ICONS[shortcut.kind],
            })),
            { value: 'custom', label: 'Another amount', icon: 'keypad-outline' },
          ],
        });
      },

      /** Resolves with true at once when enough is left for every planned meal. */
      async confirmPlanReduction(removals: readonly Removal[], actionLabel: string) {
        const mealPlans = listAffectedMeals(listMealPlans(), removals);
        if (mealPlans.length === 0) return true;

        const subject = removals.length === 1 ? 'this' : 'some of these';
        return askConfirmation({
          title: `${mealPlans.length === 1 ? 'A planned meal needs' : 'Planned meals need'} ${subject}`,
          message: `${formatMealList(mealPlans)}\n\nWhat is no longer in the freezer will be removed from the plan.`,
          confirmLabel: `${actionLabel} anyway`,
          isDestructive: true,
        });
      },
    };
  }, [householdClient, formatter, today, chooseOption, askConfirmation]);
}
