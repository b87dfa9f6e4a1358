import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { ListRow } from '@/components/ui/ListRow';
import { CATEGORY_LABELS } from '@/constants/categoryLabels';
import { FOOD_CATEGORIES, type FoodCategory } from '@/lib/domain/records/foodType';

interface CategoryRowProps {
  value: FoodCategory;
  onChange: (category: FoodCategory) => void;
}

const CATEGORY_OPTIONS = FOOD_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  leading: <ArtworkTile category={category} />,
}));

export function CategoryRow({ value, onChange }: CategoryRowProps) {
  const chooseOption = useChoice();

  async function chooseCategory() {
    const category = await chooseOption({
      title: 'Category',
      options: CATEGORY_OPTIONS,
      selectedValue: value,
    });
    if (category) onChange(category);
  }

  return (
    <ListRow
      icon="grid-outline"
      title="Category"
      value={CATEGORY_LABELS[value]}
      onPress={chooseCategory}
    />
  );
}
