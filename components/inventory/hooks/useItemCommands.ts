import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';

import { useRunCommands } from '@/components/household/hooks/useRunCommands';
import { REMOVAL_LABELS, type RemovalReason } from '@/components/inventory/amountLabels';
import { useItemQuestions } from '@/components/inventory/hooks/useItemQuestions';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { formatLocation } from '@/lib/domain/locations';
import { formatThawingMessage } from '@/lib/domain/meals/mealText';
import type { ItemLocation } from '@/lib/domain/records/item';
import type { MealPlan } from '@/lib/domain/records/mealPlan';
import {
  createItemAmount,
  createMoveCommands,
  createRemoveCommands,
} from '@/lib/mutations/commandBuilders';
import type { ItemAmount } from '@/lib/mutations/commands';

function playTakeOutHaptics(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

/** Saves changes whose amounts are known, with Undo. Each resolves with whether it was saved. */
export function useItemCommands() {
  const householdClient = useHouseholdClient();
  const formatter = useFormatter();
  const runCommands = useRunCommands();
  const { confirmPlanReduction } = useItemQuestions();

  return useMemo(() => {
    // Another member may have changed the records while a sheet was open.
    const getData = () => householdClient.store.getState().data;

    function formatAmount({ item, name }: InventoryEntry, quantity: number): string {
      return `${formatter.formatQuantity(quantity, item.unit)} of ${name}`;
    }

    function formatEntries(entries: readonly InventoryEntry[]): string {
      const [firstEntry] = entries;
      if (firstEntry && entries.length === 1) return firstEntry.name;
      return formatter.formatCount(entries.length, 'item');
    }

    function moveAmounts(amounts: ItemAmount[], destination: ItemLocation, subject: string) {
      const freezer = getData().freezers.get(destination.freezer_id);
      return runCommands(createMoveCommands(destination, amounts), {
        successMessage:
          freezer && `Moved ${subject} to ${formatLocation(freezer, destination.compartment_id)}`,
      });
    }

    return {
      async removeQuantity(entry: InventoryEntry, quantity: number, reason: RemovalReason) {
        const { action, result } = REMOVAL_LABELS[reason];
        const item = getData().items.get(entry.item.id) ?? entry.item;
        if (!(await confirmPlanReduction([{ item, quantity }], action))) return false;

        const isSaved = await runCommands(
          createRemoveCommands(reason, [createItemAmount(entry.item, quantity)]),
          { successMessage: `${result} ${formatAmount(entry, Math.min(quantity, item.quantity))}` },
        );
        if (isSaved && reason === 'taken_out') playTakeOutHaptics();
        return isSaved;
      },

      async removeEntries(entries: readonly InventoryEntry[], reason: RemovalReason) {
        const { action, result } = REMOVAL_LABELS[reason];
        const removals = entries.map(({ item }) => ({ item, quantity: item.quantity }));
        if (!(await confirmPlanReduction(removals, action))) return false;

        const amounts = entries.map(({ item }) => createItemAmount(item));
        return runCommands(createRemoveCommands(reason, amounts), {
          successMessage: `${result} ${formatEntries(entries)}`,
        });
      },

      moveQuantity(entry: InventoryEntry, quantity: number, destination: ItemLocation) {
        const partialQuantity = quantity < entry.item.quantity ? quantity : null;
        const amounts = [createItemAmount(entry.item, partialQuantity)];
        return moveAmounts(amounts, destination, formatAmount(entry, quantity));
      },

      moveEntries(entries: readonly InventoryEntry[], destination: ItemLocation) {
        const amounts = entries.map(({ item }) => createItemAmount(item));
        return moveAmounts(amounts, destination, formatEntries(entries));
      },

      async startThawing(mealPlan: MealPlan, itemId: string) {
        const isSaved = await runCommands(
          [{ type: 'setMealThawing', arguments: { meal_plan_id: mealPlan.id, is_thawing: true } }],
          {
            successMessage: formatThawingMessage(mealPlan, itemId),
            // Undo must not reverse an earlier take-out for the same meal.
            undoCommands: mealPlan.taken_out_at === null ? undefined : [],
          },
        );
        if (isSaved) playTakeOutHaptics();
        return isSaved;
      },
    };
  }, [householdClient, formatter, runCommands, confirmPlanReduction]);
}
