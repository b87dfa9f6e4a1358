import { useLocalSearchParams } from 'expo-router';

import { LoadingScreen } from '@/components/household/LoadingScreen';
import { AddItemFlow } from '@/components/itemForm/AddItemFlow';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHousehold } from '@/hooks/useHousehold';
import { useArePreferencesLoaded } from '@/hooks/usePreference';

export default function AddItemScreen() {
  const routeParams = useLocalSearchParams();
  const isLoaded = useHousehold((state) => state.isLoaded);
  const arePreferencesLoaded = useArePreferencesLoaded();

  if (isLoaded && arePreferencesLoaded) return <AddItemFlow routeParams={routeParams} />;
  return <LoadingScreen header={<StackHeader title="Add item" leading="close" />} />;
}
