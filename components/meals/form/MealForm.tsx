import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { ItemPicker } from '@/components/meals/form/ItemPicker';
import { LeadTimeField } from '@/components/meals/form/LeadTimeField';
import { MealLineField } from '@/components/meals/form/MealLineField';
import { MealTimeFields } from '@/components/meals/form/MealTimeFields';
import { QuickPickSection } from '@/components/meals/form/QuickPickSection';
import { useFreeQuantities } from '@/components/meals/hooks/useFreeQuantities';
import { useSaveMeal } from '@/components/meals/hooks/useSaveMeal';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ControlledTextField } from '@/components/ui/ControlledTextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { useToast } from '@/components/ui/hooks/useToast';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackHeader } from '@/components/ui/StackHeader';
import { LIMITS } from '@/constants/limits';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useFormatter } from '@/hooks/useFormatter';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import {
  createFormLine,
  createMealFormSchema,
  type MealFormOutput,
  type MealFormValues,
} from '@/lib/domain/meals/mealForm';
import type { Command } from '@/lib/mutations/commands';

interface MealFormProps {
  title: string;
  mealPlanId: string;
  initialValues: MealFormValues;
  /** A thawing meal has no reminder, so its lead time is not shown. */
  isThawing?: boolean;
  createCommand: (values: MealFormOutput) => Command;
}

export function MealForm({
  title,
  mealPlanId,
  initialValues,
  isThawing = false,
  createCommand,
}: MealFormProps) {
  const formatter = useFormatter();
  const showToast = useToast();
  const saveMeal = useSaveMeal(mealPlanId);
  const getFreeQuantity = useFreeQuantities(mealPlanId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { control, handleSubmit, clearErrors, formState } = useForm({
    resolver: zodResolver(createMealFormSchema(getFreeQuantity, formatter)),
    defaultValues: initialValues,
  });
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);
  const submitOnce = useSubmitOnce(handleSubmit);

  async function saveAndLeave(values: MealFormOutput) {
    const isSaved = await saveMeal(createCommand(values));
    if (isSaved) leaveWithoutAsking();
    return isSaved;
  }

  function toggleItem(entry: InventoryEntry) {
    const index = lines.findIndex((line) => line.item_id === entry.item.id);
    if (index !== -1) {
      remove(index);
    } else if (lines.length >= LIMITS.mealLineCount) {
      showToast({ message: REJECTION_MESSAGES.mealLineLimit });
    } else {
      const line = createFormLine(entry, getFreeQuantity(entry.item.id) ?? 0, formatter);
      append(line, { shouldFocus: false });
      clearErrors('title');
    }
  }

  if (isPickerOpen) {
    return (
      <ItemPicker
        selectedItemIds={lines.map((line) => line.item_id)}
        getFreeQuantity={getFreeQuantity}
        onToggle={toggleItem}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }

  const hasLeadTime = (lines.length > 0 && !isThawing) || Boolean(formState.errors.lead_hours);
  return (
    <FormScreen
      header={<StackHeader title={title} leading="close" />}
      footer={
        <BottomActionBar>
          <Button
            label="Save"
            isLoading={formState.isSubmitting}
            onPress={() => submitOnce(saveAndLeave)}
          />
        </BottomActionBar>
      }
    >
      <MealTimeFields control={control} />
      <RowGroup>
        {lines.map((line, index) => (
          <MealLineField
            key={line.id}
            control={control}
            index={index}
            line={line}
            freeQuantity={getFreeQuantity(line.item_id)}
            onRemove={() => remove(index)}
          />
        ))}
        <ListRow
          icon="add-circle"
          title="Add from the freezer"
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isThawing && (
        <Banner
          icon="water"
          message="This meal is already thawing. Take out anything you add now."
        />
      )}
      {hasLeadTime && <LeadTimeField control={control} />}
      <ControlledTextField
        control={control}
        name="title"
        label="Title (optional)"
        isLabelHidden
        icon="restaurant-outline"
        returnKeyType="done"
      />
      {lines.length === 0 && (
        <QuickPickSection getFreeQuantity={getFreeQuantity} onPick={toggleItem} />
      )}
    </FormScreen>
  );
}
