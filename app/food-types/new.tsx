import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FoodForm } from '@/components/foods/FoodForm';
import { LoadingScreen } from '@/components/household/LoadingScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import { createCustomFood } from '@/lib/domain/foods/createCustomFood';

export default function AddFoodScreen() {
  const { name } = useLocalSearchParams();
  const { createId } = useServices();
  const [id] = useState(createId);
  const isLoaded = useHousehold((state) => state.isLoaded);
  const fields = createCustomFood(typeof name === 'string' ? name : '');

  if (isLoaded) return <FoodForm initialFood={{ ...fields, id }} />;
  return <LoadingScreen header={<StackHeader title="Add food" leading="close" />} />;
}
