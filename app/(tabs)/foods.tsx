import { FoodList } from '@/components/foods/FoodList';
import { FoodsHeader } from '@/components/foods/FoodsHeader';
import { useOpenForm } from '@/components/household/hooks/useWriteGuard';
import { HouseholdLoadingState } from '@/components/household/HouseholdLoadingState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useHousehold } from '@/hooks/useHousehold';

export default function FoodsScreen() {
  const isLoaded = useHousehold((state) => state.isLoaded);
  const openForm = useOpenForm();

  if (!isLoaded) {
    return (
      <ScrollScreen header={<TabHeader title="Foods" />}>
        <HouseholdLoadingState />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={<FoodsHeader />}
      floatingButton={
        <FloatingAddButton label="Add food" onPress={() => openForm('/food-types/new')} />
      }
    >
      <FoodList />
    </Screen>
  );
}
