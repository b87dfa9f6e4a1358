import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { CATEGORY_LABELS } from '@/constants/categoryLabels';
import { filterFoodTypes, type FoodFilter } from '@/lib/domain/foods/filterFoodTypes';
import { FOOD_CATEGORIES, type FoodType } from '@/lib/domain/records/foodType';

interface FoodFilterChipsProps {
  foodTypes: readonly FoodType[];
  value: FoodFilter;
  onChange: (filter: FoodFilter) => void;
}

const FILTERS: FoodFilter[] = ['all', 'custom', 'changed', ...FOOD_CATEGORIES];

const FILTER_LABELS: Record<FoodFilter, string> = {
  all: 'All',
  custom: 'Your own',
  changed: 'Changed',
  ...CATEGORY_LABELS,
};

export function FoodFilterChips({ foodTypes, value, onChange }: FoodFilterChipsProps) {
  const filters = FILTERS.filter(
    (filter) => filter === value || filterFoodTypes(foodTypes, filter).length > 0,
  );

  return (
    <ChipRow>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter === value ? 'all' : filter)}
        />
      ))}
    </ChipRow>
  );
}
