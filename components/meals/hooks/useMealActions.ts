import * as Haptics from 'expo-haptics';

import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useOpenForm } from '@/components/household/hooks/useWriteGuard';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import type { Recipe } from '@/lib/domain/recipe';
import type { MealPlan } from '@/lib/domain/records/mealPlan';
import { createSetRecipeCommands } from '@/lib/mutations/mealCommands';

/** A predefined food's id is its key. */
const LEFTOVERS_FOOD_TYPE_ID = 'leftovers';

/** The actions that save resolve with whether the change was saved. */
export function useMealActions() {
  const runCommands = useRunCommands();
  const openForm = useOpenForm();

  function changeStatus(
    type: 'cookMeal' | 'cancelMeal' | 'reopenMeal' | 'deleteMeal',
    mealPlan: MealPlan,
    outcome: string,
  ) {
    return runCommands([{ type, arguments: { meal_plan_id: mealPlan.id } }], {
      successMessage: `${getMealTitle(mealPlan)} ${outcome}`,
    });
  }

  async function cookMeal(mealPlan: MealPlan) {
    const isSaved = await changeStatus('cookMeal', mealPlan, 'is cooked');
    if (isSaved) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    return isSaved;
  }

  async function setThawing({ id }: Pick<MealPlan, 'id'>, isThawing: boolean) {
    const isSaved = await runCommands(
      [{ type: 'setMealThawing', arguments: { meal_plan_id: id, is_thawing: isThawing } }],
      { successMessage: isThawing ? 'Marked as taken out' : 'Marked as still frozen' },
    );
    if (isSaved) void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    return isSaved;
  }

  function setRecipe(mealPlan: MealPlan, recipe: Recipe | null) {
    const { command, undoCommand } = createSetRecipeCommands(mealPlan, recipe);
    return runCommands([command], {
      successMessage: recipe ? 'Recipe added to the meal' : 'Recipe removed from the meal',
      undoCommands: [undoCommand],
    });
  }

  function freezeLeftovers(mealPlan: MealPlan) {
    openForm({
      pathname: '/items/new',
      params: {
        foodTypeId: LEFTOVERS_FOOD_TYPE_ID,
        unit: 'portion',
        label: getMealTitle(mealPlan),
      },
    });
  }

  return {
    cookMeal,
    setThawing,
    setRecipe,
    freezeLeftovers,
    cancelMeal: (mealPlan: MealPlan) => changeStatus('cancelMeal', mealPlan, 'is cancelled'),
    reopenMeal: (mealPlan: MealPlan) => changeStatus('reopenMeal', mealPlan, 'is planned again'),
    deleteMeal: (mealPlan: MealPlan) => changeStatus('deleteMeal', mealPlan, 'is deleted'),
  };
}
