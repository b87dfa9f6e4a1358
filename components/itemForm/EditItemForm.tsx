import { useMemo, useState } from 'react';

import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { useItemActions } from '@/components/inventory/hooks/useItemActions';
import { AmountChangeBanner } from '@/components/itemForm/AmountChangeBanner';
import { useItemForm } from '@/components/itemForm/hooks/useItemForm';
import { useSaveItem } from '@/components/itemForm/hooks/useSaveItem';
import { ItemFields } from '@/components/itemForm/ItemFields';
import { ValueChangeBanner } from '@/components/itemForm/ValueChangeBanner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { closeRoute } from '@/components/ui/closeRoute';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient, useRecords } from '@/hooks/useHousehold';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import { listPlannedUses } from '@/lib/domain/plannedQuantities';
import { createEditItemValues } from '@/lib/itemForm/initialValues';

export function EditItemForm({ entry }: { entry: InventoryEntry }) {
  const itemId = entry.item.id;
  const { store } = useHouseholdClient();
  const formatter = useFormatter();
  const { editItem } = useSaveItem();
  const { takeOutItem, deleteItem } = useItemActions();
  const isPlanned = listPlannedUses(useRecords('mealPlans').values(), itemId).length > 0;

  const [original, setOriginal] = useState(entry);
  const initialValues = useMemo(
    () => createEditItemValues(original, formatter),
    [original, formatter],
  );
  const form = useItemForm(initialValues, {
    lockedUnit: isPlanned ? original.item.unit : null,
    shouldReinitialize: true,
  });
  const submitOnce = useSubmitOnce(form.handleSubmit);
  const { isDirty, isSubmitting } = form.formState;
  const leaveWithoutAsking = useDiscardGuard(isDirty);
  // The form follows the record until the first change; from then on, `original` is the edit's base.
  if (entry !== original && !isDirty) setOriginal(entry);

  function saveItem() {
    return submitOnce(async (output) => {
      const isSaved = await editItem(original.item, output);
      if (isSaved) leaveWithoutAsking();
      return isSaved;
    });
  }

  async function takeOutAndClose() {
    const isSaved = await takeOutItem(entry);
    // The route closes by itself once the whole item is gone.
    if (isSaved && store.getState().data.items.has(itemId)) closeRoute();
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title="Edit item"
          leading="close"
          actions={
            <IconButton
              icon="trash-outline"
              label="Delete"
              tone="expired"
              onPress={() => void deleteItem(entry)}
            />
          }
        />
      }
      footer={
        <BottomActionBar>
          <Button variant="soft" label="Take out" onPress={() => void takeOutAndClose()} />
          <Button label="Save" onPress={saveItem} />
        </BottomActionBar>
      }
    >
      <ItemFields
        form={form}
        mode="edit"
        amountNotice={
          <>
            {!isSubmitting && <AmountChangeBanner original={original.item} current={entry.item} />}
            {!isPlanned && <ValueChangeBanner form={form} item={original.item} />}
          </>
        }
      />
    </FormScreen>
  );
}
