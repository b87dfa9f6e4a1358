import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { useItemForm } from '@/components/itemForm/hooks/useItemForm';
import { useSaveItem } from '@/components/itemForm/hooks/useSaveItem';
import { ItemFields } from '@/components/itemForm/ItemFields';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ItemFormValues } from '@/lib/itemForm/createItemFormSchema';

interface AddItemFormProps {
  itemId: string;
  initialValues: ItemFormValues;
  /** Called after "Save and add more", with the frozen date of the saved item. */
  onAddMore: (frozenOn: string) => void;
}

export function AddItemForm({ itemId, initialValues, onAddMore }: AddItemFormProps) {
  const form = useItemForm(initialValues);
  const submitOnce = useSubmitOnce(form.handleSubmit);
  const { addItem } = useSaveItem();
  const leaveWithoutAsking = useDiscardGuard(form.formState.isDirty);

  function saveItem(onSaved: (frozenOn: string) => void) {
    return submitOnce(async (output) => {
      const isSaved = await addItem({ ...output, id: itemId });
      if (isSaved) onSaved(output.fields.frozen_on);
      return isSaved;
    });
  }

  return (
    <FormScreen
      header={<StackHeader title="Add item" leading="close" />}
      footer={
        <BottomActionBar>
          <Button variant="soft" label="Save and add more" onPress={() => saveItem(onAddMore)} />
          <Button label="Save" onPress={() => saveItem(() => leaveWithoutAsking())} />
        </BottomActionBar>
      }
    >
      <ItemFields form={form} mode="add" />
    </FormScreen>
  );
}
