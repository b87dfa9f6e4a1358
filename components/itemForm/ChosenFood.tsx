import { FoodSummary } from '@/components/foods/FoodSummary';
import { useFormattedStock } from '@/components/foods/hooks/useFormattedStock';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import type { FoodReference } from '@/lib/mutations/commands';

const NO_FOOD = { id: '', name: 'What are you freezing?', category: 'other' } as const;

export function ChosenFood({ food }: { food: FoodReference | null }) {
  const { formatCount } = useFormatter();
  const foodType = useRecords('foodTypes').get(food?.id ?? '');
  const stockText = useFormattedStock(foodType?.id);

  if (!food) return <FoodSummary food={NO_FOOD} subtitle="Tap a food above, or search for it" />;
  if (!foodType)
    return <FoodSummary food={food} subtitle="New food, added to Foods when you save" />;

  const storageTime = `Keeps ${formatCount(foodType.storage_months, 'month')}`;
  const stock = `${stockText ?? 'none'} in stock`;
  return <FoodSummary food={foodType} subtitle={`${storageTime} · ${stock}`} />;
}
