import { FoodList } from '@/components/foods/FoodList';
import { FoodsHeader } from '@/components/foods/FoodsHeader';
import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { LoadingScreen } from '@/components/household/LoadingScreen';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useHousehold } from '@/hooks/useHousehold';

export default function FoodsScreen() {
  const isLoaded = useHousehold((state) => state.isLoaded);
  const openForm = useOpenForm();

  if (!isLoaded) {
    return <LoadingScreen header={<TabHeader title="Foods" />} />;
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
