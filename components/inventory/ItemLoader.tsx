import type { ReactNode } from 'react';

import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { closeRoute } from '@/components/ui/closeRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';
import { useInventoryEntry } from '@/hooks/useInventoryEntries';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';

interface ItemLoaderProps {
  itemId: string;
  leading: 'back' | 'close';
  children: (entry: InventoryEntry) => ReactNode;
}

/** Renders an item's screen, or a screen that says why there is no item to show. */
export function ItemLoader({ itemId, leading, children }: ItemLoaderProps) {
  const isLoaded = useHousehold((state) => state.isLoaded);
  const entry = useInventoryEntry(itemId);
  if (entry) return children(entry);

  return (
    <ScrollScreen header={<StackHeader leading={leading} />}>
      {isLoaded ? (
        <EmptyState
          artworkId="ice"
          title="No longer in the freezer"
          message="This item has been taken out, thrown away or deleted. You can restore it from History."
          action={{ label: 'Go back', onPress: closeRoute }}
        />
      ) : (
        <HouseholdLoadingState />
      )}
    </ScrollScreen>
  );
}
