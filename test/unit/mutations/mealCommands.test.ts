import { createEditMealCommand } from '@/lib/mutations/mealCommands';
import { buildMealLine, buildMealPlan } from '@/test/support/builders';

test('puts only the changed fields and lines in an edit', () => {
  const [keptLine, removedLine, addedLine] = ['kept', 'removed', 'added'].map((item_id) =>
    buildMealLine({ item_id }),
  );
  const original = buildMealPlan({ lines: [keptLine, removedLine] });

  const command = createEditMealCommand(original, {
    date: original.date,
    slot: 'lunch',
    title: null,
    lead_hours: 24,
    lines: [keptLine, addedLine],
  });

  expect(command.arguments).toEqual({
    meal_plan_id: 'monday',
    edit: { previous: { slot: 'dinner' }, next: { slot: 'lunch' } },
    line_edits: [
      { item_id: 'removed', unit: 'pack', previous_quantity: 1, quantity: null },
      { item_id: 'added', unit: 'pack', previous_quantity: null, quantity: 1 },
    ],
  });
});
