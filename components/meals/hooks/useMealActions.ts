import * as Haptics from 'expo-haptics';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useToast } from '@/components/ui/hooks/useToast';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import type { Recipe } from '@/lib/domain/recipe';
import type { MealPlan } from '@/lib/domain/records/mealPlan';
import { createReopenMealCommand } from '@/lib/mutations/commandBuilders';
import type { Command, ItemRemoval } from '@/lib/mutations/commands';
import { createPlanAgainCommands, createSetRecipeCommands } from '@/lib/mutations/mealCommands';
import type { Rejection } from '@/lib/mutations/rejections';

/** A predefined food's id is its key. */
const LEFTOVERS_FOOD_TYPE_ID = 'leftovers';
const STOCK_REJECTIONS: readonly Rejection[] = ['planExceedsStock', 'itemNotFound', 'unitChanged'];

/** The actions that save resolve with whether the change was saved. */
export function useMealActions() {
  const runCommands = useRunCommands();
  const openForm = useOpenForm();
  const showToast = useToast();

  function changeStatus(command: Command, mealPlan: MealPlan, outcome: string) {
    return runCommands([command], { successMessage: `${getMealTitle(mealPlan)} ${outcome}` });
  }

  function planAgain(mealPlan: MealPlan) {
    return runCommands(createPlanAgainCommands(mealPlan.id), {
      successMessage: `${getMealTitle(mealPlan)} is planned again`,
      undoCommands: [],
      onRejection(message, rejection) {
        if (!STOCK_REJECTIONS.includes(rejection)) return showToast({ message });
        // A cancelled meal cannot be edited.
        showToast({
          message: 'Some of its food is no longer available',
          action: { label: 'Plan a new meal', onPress: () => openForm('/meals/new') },
        });
      },
    });
  }

  async function cookMeal(mealPlan: MealPlan) {
    const command: Command = { type: 'cookMeal', arguments: { meal_plan_id: mealPlan.id } };
    const isSaved = await changeStatus(command, mealPlan, 'is cooked');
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
    planAgain,
    markNotCooked: (mealPlan: MealPlan) =>
      changeStatus(createReopenMealCommand(mealPlan.id, 'cooked'), mealPlan, 'is planned again'),
    cancelMeal: (mealPlan: MealPlan, removal: ItemRemoval | null) =>
      changeStatus(
        { type: 'cancelMeal', arguments: { meal_plan_id: mealPlan.id, removal } },
        mealPlan,
        'is cancelled',
      ),
    deleteMeal: (mealPlan: MealPlan, removal: ItemRemoval | null) =>
      changeStatus(
        { type: 'deleteMeal', arguments: { meal_plan_id: mealPlan.id, removal } },
        mealPlan,
        'is deleted',
      ),
  };
}
