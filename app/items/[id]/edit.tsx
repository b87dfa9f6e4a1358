import { useLocalSearchParams } from 'expo-router';

import { useCloseOnRemoval } from '@/components/inventory/hooks/useCloseOnRemoval';
import { ItemLoader } from '@/components/inventory/ItemLoader';
import { EditItemForm } from '@/components/itemForm/EditItemForm';
import { Screen } from '@/components/ui/Screen';

export default function EditItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isRemoved = useCloseOnRemoval(id);
  if (isRemoved) return <Screen />;

  return (
    <ItemLoader itemId={id} leading="close">
      {(entry) => <EditItemForm key={id} entry={entry} />}
    </ItemLoader>
  );
}
