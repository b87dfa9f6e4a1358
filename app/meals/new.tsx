import { useLocalSearchParams } from 'expo-router';

import { LoadingScreen } from '@/components/household/LoadingScreen';
import { NewMealForm } from '@/components/meals/form/NewMealForm';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';

export default function NewMealScreen() {
  const { date, itemId } = useLocalSearchParams<{ date?: string; itemId?: string }>();
  const isLoaded = useHousehold((state) => state.isLoaded);
  if (isLoaded) return <NewMealForm date={date} itemId={itemId} />;

  return <LoadingScreen header={<StackHeader leading="close" />} />;
}
