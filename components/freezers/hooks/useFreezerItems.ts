import { useMemo } from 'react';

import { useRecords } from '@/hooks/useHousehold';
import type { Item } from '@/lib/domain/records/item';

export function useFreezerItems(freezerId: string): Item[] {
  const items = useRecords('items');
  return useMemo(
    () => [...items.values()].filter((item) => item.freezer_id === freezerId),
    [items, freezerId],
  );
}
