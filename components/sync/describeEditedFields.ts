import type { Formatter } from '@/lib/domain/createFormatter';
import type { Mutation } from '@/lib/mutations/commands';

const FIELD_LABELS: Record<string, string> = {
  name: 'Name',
  quantity: 'Amount',
  unit: 'Unit',
  unit_price: 'Price per unit',
  frozen_on: 'Frozen',
  best_before_override: 'Best before',
  label: 'Label',
  note: 'Note',
  storage_months: 'Months in the freezer',
  default_unit: 'Usual unit',
  category: 'Category',
  date: 'Date',
  slot: 'Meal',
  title: 'Title',
  lead_hours: 'Hours to thaw',
  recipe_title: 'Recipe',
};

/** These fields hold ids, which say nothing to a user. */
const REFERENCE_DESCRIPTIONS: Record<string, string> = {
  food_type_id: 'Another food',
  freezer_id: 'Another freezer',
  compartment_id: 'Another compartment',
};

/** Lists the values of an edit, so that what the user typed can still be read after a failure. */
export function describeEditedFields(mutation: Mutation, { formatNumber }: Formatter): string[] {
  const { type } = mutation;
  if (type !== 'editItem' && type !== 'editFoodType' && type !== 'editMeal') return [];

  const descriptions = Object.entries(mutation.arguments.edit.next).flatMap(([key, value]) => {
    const label = FIELD_LABELS[key];
    if (!label) return REFERENCE_DESCRIPTIONS[key] ?? [];
    return `${label}: ${typeof value === 'number' ? formatNumber(value) : (value ?? 'none')}`;
  });
  const hasLineEdits = type === 'editMeal' && mutation.arguments.line_edits.length > 0;
  return hasLineEdits ? [...descriptions, 'Other amounts of food'] : descriptions;
}
