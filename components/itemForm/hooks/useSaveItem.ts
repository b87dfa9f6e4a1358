import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { useUpdatePreferences } from '@/components/household/hooks/useUpdatePreferences';
import { ALL_FREEZERS } from '@/components/inventory/hooks/useInventoryFilters';
import { useItemQuestions } from '@/components/inventory/hooks/useItemQuestions';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { usePreferencesStore } from '@/hooks/usePreference';
import { getSectionId } from '@/lib/domain/inventory/sections';
import { subtractQuantities } from '@/lib/domain/quantity';
import {
  type Item,
  ITEM_LOCATION_KEYS,
  type ItemFields,
  type ItemLocation,
} from '@/lib/domain/records/item';
import type { ItemFormOutput } from '@/lib/itemForm/createItemFormSchema';
import type { NewItem } from '@/lib/mutations/commands';
import { createEdit } from '@/lib/mutations/edits';
import type { Preferences } from '@/lib/preferences/createPreferencesStore';

/** Each function resolves with whether the item was saved. */
export function useSaveItem() {
  const { store } = useHouseholdClient();
  const preferencesStore = usePreferencesStore();
  const { formatQuantity } = useFormatter();
  const runCommands = useRunCommands();
  const updatePreferences = useUpdatePreferences();
  const { confirmPlanReduction } = useItemQuestions();

  /** Returns the preferences under which Inventory shows the rows at `location`. */
  function createRevealPreferences(location: ItemLocation): Partial<Preferences> {
    const { freezerSelection, collapsedSectionIds } = preferencesStore.getState().preferences;
    const sectionId = getSectionId(location.freezer_id, location.compartment_id);
    return {
      freezerSelection: freezerSelection === ALL_FREEZERS ? ALL_FREEZERS : location.freezer_id,
      collapsedSectionIds: collapsedSectionIds.filter((id) => id !== sectionId),
    };
  }

  async function addItem(newItem: NewItem): Promise<boolean> {
    const { quantity, unit, label, freezer_id, compartment_id } = newItem.fields;
    const isSaved = await runCommands([{ type: 'addItem', arguments: newItem }], {
      successMessage: `Added ${formatQuantity(quantity, unit)} of ${label ?? newItem.food.name}`,
    });
    if (isSaved) {
      const lastLocation = { freezer_id, compartment_id };
      updatePreferences({ ...createRevealPreferences(lastLocation), lastLocation });
    }
    return isSaved;
  }

  async function confirmQuantity(itemId: string, { quantity, unit }: ItemFormOutput['fields']) {
    const item = store.getState().data.items.get(itemId);
    if (item?.unit !== unit) return true;
    const removal = { item, quantity: subtractQuantities(item.quantity, quantity) };
    return confirmPlanReduction([removal], 'Save');
  }

  async function editItem(original: Item, { food, fields }: ItemFormOutput): Promise<boolean> {
    const edit = createEdit<ItemFields>(
      original,
      { ...fields, food_type_id: food.id },
      ITEM_LOCATION_KEYS,
    );
    const { next } = edit;
    if (Object.keys(next).length === 0) return true;
    if ('quantity' in next && !(await confirmQuantity(original.id, fields))) return false;

    const { id: item_id, unit } = original;
    const changedFood = 'food_type_id' in next ? food : null;
    const isSaved = await runCommands(
      [{ type: 'editItem', arguments: { item_id, unit, edit, food: changedFood } }],
      { successMessage: `Saved ${fields.label ?? food.name}` },
    );
    if (isSaved && 'freezer_id' in next) {
      updatePreferences(createRevealPreferences(fields));
    }
    return isSaved;
  }

  return { addItem, editItem };
}
