import { useMemo } from 'react';

import { useHousehold, useRecords } from '@/hooks/useHousehold';
import {
  findInventoryEntry,
  type InventoryEntry,
  listInventoryEntries,
} from '@/lib/domain/inventoryEntries';

export function useInventoryEntries(): InventoryEntry[] {
  const items = useRecords('items');
  const foodTypes = useRecords('foodTypes');
  return useMemo(() => listInventoryEntries({ items, foodTypes }), [items, foodTypes]);
}

export function useInventoryEntry(itemId: string): InventoryEntry | null {
  return useHousehold((state) => findInventoryEntry(state.data, itemId));
}
