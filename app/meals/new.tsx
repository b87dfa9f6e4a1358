import { useLocalSearchParams } from 'expo-router';

import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { NewMealForm } from '@/components/meals/form/NewMealForm';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';

export default function NewMealScreen() {
  const { date, itemId } = useLocalSearchParams<{ date?: string; itemId?: string }>();
  const isLoaded = useHousehold((state) => state.isLoaded);
  if (isLoaded) return <NewMealForm date={date} itemId={itemId} />;

  return (
    <ScrollScreen header={<StackHeader leading="close" />}>
      <HouseholdLoadingState />
    </ScrollScreen>
  );
}
