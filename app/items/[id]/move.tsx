import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AmountForm } from '@/components/inventory/AmountForm';
import { useChooseLocation } from '@/components/inventory/hooks/useChooseLocation';
import { useItemCommands } from '@/components/inventory/hooks/useItemCommands';
import { ItemLoader } from '@/components/inventory/ItemLoader';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useRecords } from '@/hooks/useHousehold';
import { isAtLocation } from '@/lib/domain/inventory/isAtLocation';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { findCompartment, formatLocation } from '@/lib/domain/locations';
import { type ItemLocation, itemLocationSchema } from '@/lib/domain/records/item';

export default function MoveItemScreen() {
  const { id, freezerId, compartmentId } = useLocalSearchParams<{
    id: string;
    freezerId?: string;
    compartmentId?: string;
  }>();
  const { data: initialLocation } = itemLocationSchema.safeParse({
    freezer_id: freezerId,
    compartment_id: compartmentId ?? null,
  });

  return (
    <ItemLoader itemId={id} leading="close">
      {(entry) => <MoveForm entry={entry} initialLocation={initialLocation} />}
    </ItemLoader>
  );
}

interface MoveFormProps {
  entry: InventoryEntry;
  initialLocation?: ItemLocation;
}

function MoveForm({ entry, initialLocation }: MoveFormProps) {
  const freezers = useRecords('freezers');
  const chooseLocation = useChooseLocation();
  const { moveQuantity } = useItemCommands();
  const [location, setLocation] = useState(initialLocation);
  const [error, setError] = useState<string>();

  const freezer = location && freezers.get(location.freezer_id);
  const destination = freezer && {
    freezer_id: freezer.id,
    compartment_id: findCompartment(freezer, location.compartment_id)?.id ?? null,
  };

  async function changeDestination() {
    setLocation((await chooseLocation(destination, 'Move to')) ?? location);
    setError(undefined);
  }

  async function saveMove(quantity: number) {
    if (destination && !isAtLocation(entry.item, destination, freezers)) {
      return moveQuantity(entry, quantity, destination);
    }
    setError('Choose another place to move it to.');
    return false;
  }

  return (
    <AmountForm key={entry.item.unit} entry={entry} actionLabel="Move" onSave={saveMove}>
      <RowGroup>
        <ListRow
          icon="cube-outline"
          title="Move to"
          value={freezer ? formatLocation(freezer, location.compartment_id, ' · ') : 'Choose'}
          onPress={changeDestination}
        />
      </RowGroup>
      <FieldError message={error} />
    </AmountForm>
  );
}
