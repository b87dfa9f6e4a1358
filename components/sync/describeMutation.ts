import { REMOVAL_LABELS } from '@/components/inventory/amountLabels';
import type { Formatter } from '@/lib/domain/createFormatter';
import { getMealTitle } from '@/lib/domain/getMealTitle';
import { findInventoryEntry } from '@/lib/domain/inventoryEntries';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { ItemAmount, Mutation } from '@/lib/mutations/commands';

/** An item that is gone is named by its history. */
function getItemName(data: HouseholdData, itemId: string): string {
  const entry = findInventoryEntry(data, itemId);
  if (entry) return entry.name;
  const event = [...data.itemEvents.values()].find(({ item_id }) => item_id === itemId);
  return event?.item.label ?? event?.food_name ?? 'an item';
}

function getMealName(data: HouseholdData, mealPlanId: string): string {
  const mealPlan = data.mealPlans.get(mealPlanId);
  return mealPlan ? getMealTitle(mealPlan) : 'a meal';
}

/** Says what the user tried to do, such as "Take out 1 pack of Minced beef". */
export function describeMutation(
  { type, arguments: input }: Mutation,
  data: HouseholdData,
  { formatCount, formatQuantity }: Formatter,
): string {
  function describeAmounts(amounts: ItemAmount[]): string {
    const [amount] = amounts;
    if (!amount || amounts.length > 1) return formatCount(amounts.length, 'item');
    const name = getItemName(data, amount.item_id);
    return amount.quantity ? `${formatQuantity(amount.quantity, amount.unit)} of ${name}` : name;
  }

  switch (type) {
    case 'addItem':
      return `Add ${formatQuantity(input.fields.quantity, input.fields.unit)} of ${input.fields.label ?? input.food.name}`;
    case 'importItems':
      return `Import ${input.items.map(({ food, fields }) => fields.label ?? food.name).join(', ')}`;
    case 'editItem':
      return `Edit ${getItemName(data, input.item_id)}`;
    case 'removeItems':
      return `${REMOVAL_LABELS[input.reason].action} ${describeAmounts(input.amounts)}`;
    case 'moveItems':
      return `Move ${describeAmounts(input.amounts)}`;
    case 'undoItemEvents':
      return `Put back ${formatCount(input.event_ids.length, 'item')}`;
    case 'createFoodType':
      return `Add the food ${input.name}`;
    case 'editFoodType':
      return `Edit the food ${input.food.name}`;
    case 'deleteFoodType':
      return `Delete ${data.foodTypes.get(input.food_type_id)?.name ?? 'a food'}`;
    case 'resetFoodTypes':
      return 'Reset foods to their defaults';
    case 'createFreezer':
      return `Add the freezer ${input.name}`;
    case 'renameFreezer':
    case 'renameCompartment':
      return `Rename ${input.edit.previous.name} to ${input.edit.next.name}`;
    case 'reorderFreezers':
      return 'Reorder the freezers';
    case 'deleteFreezer':
      return `Delete ${data.freezers.get(input.freezer_id)?.name ?? 'a freezer'}`;
    case 'addCompartment':
      return `Add the compartment ${input.compartment.name}`;
    case 'reorderCompartments':
      return 'Reorder compartments';
    case 'deleteCompartment':
      return 'Delete a compartment';
    case 'planMeal':
      return `Plan ${input.fields.title ?? input.fields.slot}`;
    case 'editMeal':
      return `Edit ${getMealName(data, input.meal_plan_id)}`;
    case 'setMealThawing':
      return `Mark ${getMealName(data, input.meal_plan_id)} as ${input.is_thawing ? 'taken out' : 'still frozen'}`;
    case 'cookMeal':
      return `Mark ${getMealName(data, input.meal_plan_id)} as cooked`;
    case 'cancelMeal':
      return `Cancel ${getMealName(data, input.meal_plan_id)}`;
    case 'reopenMeal':
      return `Plan ${getMealName(data, input.meal_plan_id)} again`;
    case 'deleteMeal':
      return `Delete ${getMealName(data, input.meal_plan_id)}`;
    case 'createStockRule':
      return `Keep at least ${formatQuantity(input.fields.min_quantity, input.fields.unit)} of ${input.food.name}`;
    case 'editStockRule':
      return `Change a minimum to ${formatQuantity(input.edit.next.min_quantity, input.edit.next.unit)}`;
    case 'deleteStockRule':
      return 'Delete a minimum';
    case 'editHousehold':
      return input.name
        ? `Rename the household to ${input.name}`
        : `Show prices in ${input.currency}`;
  }
}
