import predefinedFoods from '@/functions/data/food-types.json';
import { applyMutation } from '@/lib/mutations/applyMutation';
import { commandSchema } from '@/lib/mutations/commands';
import { createImportCommands } from '@/lib/transfer/createImportCommands';
import { createImportPlan } from '@/lib/transfer/createImportPlan';
import { createImportPreview } from '@/lib/transfer/preview/createImportPreview';
import { parseTable } from '@/lib/transfer/table/parseTable';
import { buildFoodType, buildHouseholdData } from '@/test/support/builders';

export const TODAY = '2027-01-10';

export const PREDEFINED_FOOD_TYPES = predefinedFoods.map((food) =>
  buildFoodType({ ...food, id: food.key, is_predefined: true, predefined_name: food.name }),
);

let idCount = 0;
export const createId = () => `id-${(idCount += 1)}`;

export function buildData(records = {}) {
  return buildHouseholdData({ foodTypes: PREDEFINED_FOOD_TYPES, ...records });
}

export async function previewText(text, options = {}) {
  const { data = buildData(), isOwner = true, today = TODAY, ...settings } = options;
  const { table, problem } = parseTable(text);
  if (problem) throw new Error(`parseTable refused the text: ${problem.code}`);
  return createImportPreview(
    table,
    { mapping: table.suggestedMapping, answers: {}, freezerChoices: new Map(), ...settings },
    { data, isOwner, today, createId },
  );
}

export async function previewRow(text, options = {}) {
  return (await previewText(text, options)).rows[0];
}

/** Imports the default selection through the real command schema and reducers. */
export async function importText(text, options = {}) {
  let { data = buildData() } = options;
  const preview = await previewText(text, { ...options, data });
  const plan = createImportPlan(preview.rows, new Map(), data);
  for (const command of createImportCommands(plan, createId)) {
    const mutation = { ...commandSchema.parse(command), id: createId(), edited_at: 2000 };
    const { changes, rejection } = applyMutation(data, mutation, 'owner');
    if (rejection) throw new Error(`${command.type} was rejected: ${rejection}`);
    for (const [name, records] of Object.entries(changes)) {
      const entries = records.map((record) => [record.id, record]);
      data = { ...data, [name]: new Map([...data[name], ...entries]) };
    }
  }
  return data;
}
