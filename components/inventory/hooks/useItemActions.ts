import { router } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';
import { REMOVAL_LABELS, type RemovalReason } from '@/components/inventory/amountLabels';
import { useChooseLocation } from '@/components/inventory/hooks/useChooseLocation';
import { useItemCommands } from '@/components/inventory/hooks/useItemCommands';
import { useItemQuestions } from '@/components/inventory/hooks/useItemQuestions';
import { useToast } from '@/components/ui/hooks/useToast';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { isAtLocation } from '@/lib/domain/inventory/isAtLocation';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { isCountableUnit } from '@/lib/domain/quantity';

export type ItemActions = ReturnType<typeof useItemActions>;

/**
 * The actions on items, from the first question to the toast. Each resolves with whether it saved
 * a change, so with false when it continues in a form for a typed amount.
 */
export function useItemActions() {
  const householdClient = useHouseholdClient();
  const checkWriteAccess = useWriteGuard();
  const showToast = useToast();
  const chooseLocation = useChooseLocation();
  const questions = useItemQuestions();
  const commands = useItemCommands();

  return useMemo(() => {
    function requireWriteAccess<Target>(action: (target: Target) => Promise<boolean>) {
      return async (target: Target) => {
        // The search field's keyboard would cover the toast and its Undo.
        Keyboard.dismiss();
        return checkWriteAccess() && action(target);
      };
    }

    async function removeChosenAmount(entry: InventoryEntry, reason: RemovalReason) {
      const title = `${REMOVAL_LABELS[reason].action} how much?`;
      const amount = await questions.chooseAmount(entry, title);
      if (amount === 'custom') {
        router.navigate({ pathname: '/items/[id]/remove', params: { id: entry.item.id, reason } });
      }
      return typeof amount === 'number' && commands.removeQuantity(entry, amount, reason);
    }

    /** Without `quantity`, asks how much. */
    async function takeOutQuantity(entry: InventoryEntry, quantity?: number) {
      const meal = await questions.chooseMeal(entry);
      if (meal === null) return false;
      if (meal !== 'none') return commands.startThawing(meal, entry.item.id);
      if (quantity === undefined) return removeChosenAmount(entry, 'taken_out');
      return commands.removeQuantity(entry, quantity, 'taken_out');
    }

    function takeOutOne(entry: InventoryEntry) {
      const { quantity, unit } = entry.item;
      return takeOutQuantity(entry, isCountableUnit(unit) ? Math.min(1, quantity) : undefined);
    }

    /** Resolves with the destination and the entries that are not there yet. */
    async function chooseMove(entries: readonly InventoryEntry[]) {
      const currentLocation = entries.length === 1 ? entries[0]?.item : undefined;
      const destination = await chooseLocation(currentLocation, 'Move to');
      if (!destination) return null;

      const { freezers } = householdClient.store.getState().data;
      const movedEntries = entries.filter(({ item }) => !isAtLocation(item, destination, freezers));
      if (movedEntries.length > 0) return { destination, movedEntries };
      showToast({ message: 'Already there. Choose another place to move to.' });
      return null;
    }

    async function moveItem(entry: InventoryEntry) {
      const move = await chooseMove([entry]);
      if (!move) return false;

      const { destination } = move;
      const amount = await questions.chooseAmount(entry, 'Move how much?');
      if (amount === 'custom') {
        const freezerId = destination.freezer_id;
        const compartmentId = destination.compartment_id ?? undefined;
        const params = { id: entry.item.id, freezerId, compartmentId };
        router.navigate({ pathname: '/items/[id]/move', params });
      }
      return typeof amount === 'number' && commands.moveQuantity(entry, amount, destination);
    }

    async function moveItems(entries: readonly InventoryEntry[]) {
      const move = await chooseMove(entries);
      return move !== null && commands.moveEntries(move.movedEntries, move.destination);
    }

    return {
      /** One piece, pack or portion. For a weight or a volume it asks how much. */
      takeOutOne: requireWriteAccess(takeOutOne),
      takeOutItem: requireWriteAccess((entry: InventoryEntry) => takeOutQuantity(entry)),
      discardItem: requireWriteAccess((entry: InventoryEntry) =>
        removeChosenAmount(entry, 'discarded'),
      ),
      deleteItem: requireWriteAccess((entry: InventoryEntry) =>
        commands.removeEntries([entry], 'deleted'),
      ),
      moveItem: requireWriteAccess(moveItem),
      moveItems: requireWriteAccess(moveItems),
      discardItems: requireWriteAccess((entries: readonly InventoryEntry[]) =>
        commands.removeEntries(entries, 'discarded'),
      ),
    };
  }, [householdClient, checkWriteAccess, showToast, chooseLocation, questions, commands]);
}
