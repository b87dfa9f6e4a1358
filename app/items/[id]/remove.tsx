import { useLocalSearchParams } from 'expo-router';

import { AmountForm } from '@/components/inventory/AmountForm';
import { REMOVAL_LABELS } from '@/components/inventory/amountLabels';
import { useItemCommands } from '@/components/inventory/hooks/useItemCommands';
import { ItemLoader } from '@/components/inventory/ItemLoader';

export default function RemoveItemScreen() {
  const params = useLocalSearchParams<{ id: string; reason?: string }>();
  const reason = params.reason === 'discarded' ? 'discarded' : 'taken_out';
  const { removeQuantity } = useItemCommands();

  return (
    <ItemLoader itemId={params.id} leading="close">
      {(entry) => (
        <AmountForm
          // An amount typed in one unit means nothing after another member changes the unit.
          key={entry.item.unit}
          entry={entry}
          actionLabel={REMOVAL_LABELS[reason].action}
          onSave={(quantity) => removeQuantity(entry, quantity, reason)}
        />
      )}
    </ItemLoader>
  );
}
