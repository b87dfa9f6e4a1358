import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MealForm } from '@/components/meals/form/MealForm';
import { useMealPlan } from '@/components/meals/hooks/useMealPlan';
import { MissingMealScreen } from '@/components/meals/MissingMealScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { createMealValues } from '@/lib/domain/meals/mealForm';
import { createEditMealCommand } from '@/lib/mutations/mealCommands';

export default function EditMealScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const mealPlan = useMealPlan(id);
  // The edit is relative to the meal as it first loaded, whatever other devices do meanwhile.
  const [original, setOriginal] = useState(mealPlan);
  if (!original && mealPlan) setOriginal(mealPlan);
  if (!original) return <MissingMealScreen leading="close" />;

  return (
    <MealForm
      title="Edit meal"
      mealPlanId={original.id}
      initialValues={createMealValues(original, formatter)}
      isThawing={original.taken_out_at !== null}
      createCommand={(values) => createEditMealCommand(original, values)}
    />
  );
}
