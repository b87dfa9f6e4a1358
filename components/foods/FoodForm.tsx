import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FoodDefaultsBanner } from '@/components/foods/FoodDefaultsBanner';
import { FoodFields } from '@/components/foods/FoodFields';
import { useDeleteFood } from '@/components/foods/hooks/useDeleteFood';
import { useSaveFood } from '@/components/foods/hooks/useSaveFood';
import { StorageTimeNotice } from '@/components/foods/StorageTimeNotice';
import { useSubmitOnce } from '@/components/household/hooks/useSubmitOnce';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { StackHeader } from '@/components/ui/StackHeader';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { createFoodFormValues, foodFormSchema } from '@/lib/domain/foods/foodFormSchema';
import { findByName } from '@/lib/domain/normalizeName';
import type { FoodType, FoodTypeFields } from '@/lib/domain/records/foodType';
import type { FoodReference } from '@/lib/mutations/commands';

interface FoodFormProps {
  /** Read once, as the base of the edit. */
  initialFood: FoodReference;
  /** The stored record. Absent for a food that is being added. */
  foodType?: FoodType;
}

export function FoodForm({ initialFood, foodType }: FoodFormProps) {
  const { store } = useHouseholdClient();
  const { addFood, editFood } = useSaveFood();
  const deleteFood = useDeleteFood();
  const [original] = useState(initialFood);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(foodFormSchema),
    defaultValues: createFoodFormValues(original),
  });
  const values = useWatch({ control, compute: (formValues) => formValues });
  const submitOnce = useSubmitOnce(handleSubmit);
  const leaveWithoutAsking = useDiscardGuard(formState.isDirty);

  async function saveFood(fields: FoodTypeFields): Promise<boolean> {
    const existingFood = findByName(store.getState().data.foodTypes.values(), fields.name);
    if (existingFood && existingFood.id !== original.id) {
      setError('name', { message: REJECTION_MESSAGES.duplicateFoodName }, { shouldFocus: true });
      return false;
    }

    const isSaved = await (foodType
      ? editFood(original, fields)
      : addFood({ ...fields, id: original.id }));
    if (isSaved) leaveWithoutAsking();
    return isSaved;
  }

  async function deleteAndClose(customFoodType: FoodType) {
    if (await deleteFood(customFoodType)) leaveWithoutAsking();
  }

  return (
    <FormScreen
      header={<StackHeader title={foodType ? 'Edit food' : 'Add food'} leading="close" />}
      footer={
        <BottomActionBar>
          {foodType?.is_predefined === false && (
            <Button
              variant="destructive"
              label="Delete"
              onPress={() => void deleteAndClose(foodType)}
            />
          )}
          <Button label="Save" onPress={() => submitOnce(saveFood)} />
        </BottomActionBar>
      }
    >
      <ArtworkTile
        artworkId={foodType?.artwork_id}
        category={values.category}
        size={96}
        style={styles.picture}
      />
      <FoodFields control={control} foodType={foodType} />
      {foodType && (
        <StorageTimeNotice foodType={foodType} storageMonthsText={values.storage_months} />
      )}
      {foodType?.is_predefined && (
        <FoodDefaultsBanner
          foodType={foodType}
          values={values}
          onRestore={(defaults) => reset(defaults, { keepDefaultValues: true })}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
