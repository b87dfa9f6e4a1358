import { useLocalSearchParams } from 'expo-router';

import { FoodForm } from '@/components/foods/FoodForm';
import { MissingRecordScreen } from '@/components/household/MissingRecordScreen';
import { useHousehold } from '@/hooks/useHousehold';
import { createFoodReference } from '@/lib/mutations/commandBuilders';

export default function EditFoodScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const foodType = useHousehold((state) => state.data.foodTypes.get(id));

  if (!foodType) return <MissingRecordScreen title="This food is gone" leading="close" />;
  return <FoodForm key={id} initialFood={createFoodReference(foodType)} foodType={foodType} />;
}
