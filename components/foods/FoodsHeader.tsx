import { useResetFoods } from '@/components/foods/hooks/useResetFoods';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/TabHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { filterFoodTypes } from '@/lib/domain/foods/filterFoodTypes';

export function FoodsHeader() {
  const { formatCount } = useFormatter();
  const resetFoods = useResetFoods();
  const foodTypes = [...useRecords('foodTypes').values()];
  const customCount = filterFoodTypes(foodTypes, 'custom').length;
  const changedCount = filterFoodTypes(foodTypes, 'changed').length;
  const counts = [
    formatCount(foodTypes.length, 'food'),
    customCount > 0 && `${customCount} of your own`,
    changedCount > 0 && `${changedCount} changed`,
  ];

  return (
    <TabHeader
      title="Foods"
      subtitle={counts.filter(Boolean).join(' · ')}
      actions={
        changedCount > 0 && (
          <Chip
            label="Reset"
            icon="refresh"
            accessibilityLabel="Reset to defaults"
            onPress={resetFoods}
          />
        )
      }
    />
  );
}
