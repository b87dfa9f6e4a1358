import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { AddItemFlow } from '@/components/itemForm/AddItemFlow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';
import { usePreferencesStore } from '@/hooks/usePreference';

export default function AddItemScreen() {
  const routeParams = useLocalSearchParams();
  const isLoaded = useHousehold((state) => state.isLoaded);
  const arePreferencesLoaded = useStore(usePreferencesStore(), (state) => state.isLoaded);

  if (isLoaded && arePreferencesLoaded) return <AddItemFlow routeParams={routeParams} />;
  return (
    <ScrollScreen header={<StackHeader title="Add item" leading="close" />}>
      <HouseholdLoadingState />
    </ScrollScreen>
  );
}
