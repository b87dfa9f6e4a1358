import type { MealFormOutput } from '@/lib/domain/meals/mealForm';
import type { Recipe } from '@/lib/domain/recipe';
import type { MealLine, MealPlan } from '@/lib/domain/records/mealPlan';
import { createReopenMealCommand } from '@/lib/mutations/commandBuilders';
import type { Command, LineEdit } from '@/lib/mutations/commands';
import { createEdit } from '@/lib/mutations/edits';

export function createPlanMealCommand(id: string, { lines, ...fields }: MealFormOutput): Command {
  return {
    type: 'planMeal',
    arguments: {
      id,
      fields: { ...fields, recipe_id: null, recipe_title: null },
      lines: lines.map(({ item_id, quantity, unit }) => ({ item_id, quantity, unit })),
    },
  };
}

function createLineEdits(previousLines: MealLine[], nextLines: MealLine[]): LineEdit[] {
  const findQuantity = (lines: MealLine[], itemId: string) =>
    lines.find((line) => line.item_id === itemId)?.quantity ?? null;
  const unitsByItemId = new Map(
    [...previousLines, ...nextLines].map((line) => [line.item_id, line.unit]),
  );

  return [...unitsByItemId]
    .map(([item_id, unit]) => ({
      item_id,
      unit,
      previous_quantity: findQuantity(previousLines, item_id),
      quantity: findQuantity(nextLines, item_id),
    }))
    .filter((lineEdit) => lineEdit.quantity !== lineEdit.previous_quantity);
}

/** `original` is the meal as the form opened it. */
export function createEditMealCommand(
  original: MealPlan,
  { lines, ...fields }: MealFormOutput,
): Command {
  return {
    type: 'editMeal',
    arguments: {
      meal_plan_id: original.id,
      edit: createEdit(original, fields),
      line_edits: createLineEdits(original.lines, lines),
    },
  };
}

/** A null `recipe` removes the attached one. */
export function createSetRecipeCommands(
  { id, recipe_id, recipe_title }: MealPlan,
  recipe: Recipe | null,
): { command: Command; undoCommand: Command } {
  const previous = { recipe_id, recipe_title };
  const next = { recipe_id: recipe?.id ?? null, recipe_title: recipe?.title ?? null };
  const createCommand = (from: typeof previous, to: typeof previous): Command => ({
    type: 'editMeal',
    arguments: { meal_plan_id: id, edit: { previous: from, next: to }, line_edits: [] },
  });
  return { command: createCommand(previous, next), undoCommand: createCommand(next, previous) };
}

/** The food of a cancelled meal is no longer thawing, so the meal gets its reminder back. */
export function createPlanAgainCommands(meal_plan_id: string): Command[] {
  return [
    createReopenMealCommand(meal_plan_id, 'cancelled'),
    { type: 'setMealThawing', arguments: { meal_plan_id, is_thawing: false } },
  ];
}
