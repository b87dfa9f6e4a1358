import { useController } from 'react-hook-form';

import { useChooseLocation } from '@/components/inventory/hooks/useChooseLocation';
import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { ListRow } from '@/components/ui/ListRow';
import { useRecords } from '@/hooks/useHousehold';
import { formatLocation } from '@/lib/domain/locations';

export function LocationRow({ form: { control } }: { form: ItemForm }) {
  const chooseLocation = useChooseLocation();
  const { field } = useController({ control, name: 'location' });
  const freezer = useRecords('freezers').get(field.value.freezer_id);

  async function changeLocation() {
    const location = await chooseLocation(field.value);
    if (location) field.onChange(location);
  }

  return (
    <ListRow
      icon="cube-outline"
      title="Where"
      value={
        freezer ? formatLocation(freezer, field.value.compartment_id, ' · ') : 'Choose a freezer'
      }
      onPress={changeLocation}
    />
  );
}
