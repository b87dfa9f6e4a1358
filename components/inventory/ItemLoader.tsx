import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { useInventoryEntry } from '@/hooks/useInventoryEntries';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

interface ItemLoaderProps {
  itemId: string;
  leading: 'back' | 'close';
  children: (entry: InventoryEntry) => ReactNode;
}

/** Renders an item's screen, or a screen that says why there is no item to show. */
export function ItemLoader({ itemId, leading, children }: ItemLoaderProps) {
  const entry = useInventoryEntry(itemId);
  if (entry) return children(entry);

  return (
    <MissingRecordScreen
      leading={leading}
      title="No longer in the freezer"
      message="This item has been taken out, thrown away or deleted. You can restore it from History."
    />
  );
}
