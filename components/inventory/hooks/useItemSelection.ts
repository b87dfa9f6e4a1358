import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/components/ui/hooks/useBackButton';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

export type ItemSelection = ReturnType<typeof useItemSelection>;

/** The selection mode of the list. A selection outlasts a change of filter or freezer. */
export function useItemSelection(allEntries: readonly InventoryEntry[]) {
  // Null outside the selection mode.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = selectedIds !== null;

  /** Also starts the selection mode. */
  const setSelected = useCallback((entries: readonly InventoryEntry[], isSelected: boolean) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const { item } of entries) {
        if (isSelected) nextIds.add(item.id);
        else nextIds.delete(item.id);
      }
      return nextIds;
    });
  }, []);
  const startSelection = useCallback(() => setSelectedIds(new Set()), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useBackButton(endSelection, isActive);
  useEffect(() => {
    // The search field's keyboard would cover the selection's action bar.
    if (isActive) Keyboard.dismiss();
  }, [isActive]);

  return useMemo(
    () => ({
      isActive,
      selectedEntries: selectedIds ? allEntries.filter(({ item }) => selectedIds.has(item.id)) : [],
      isSelected: ({ item }: InventoryEntry) => selectedIds?.has(item.id) ?? false,
      setSelected,
      startSelection,
      endSelection,
    }),
    [allEntries, selectedIds, isActive, setSelected, startSelection, endSelection],
  );
}
