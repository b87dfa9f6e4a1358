import { useMemo } from 'react';

import { FoodSummary } from '@/components/foods/FoodSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useHousehold';
import { calculateStockTotals } from '@/lib/domain/evaluateStockRules';
import type { FoodReference } from '@/lib/mutations/commands';

const NO_FOOD = { id: '', name: 'What are you freezing?', category: 'other' } as const;

export function ChosenFood({ food }: { food: FoodReference | null }) {
  const { formatCount, formatQuantity } = useFormatter();
  const items = useRecords('items');
  const foodType = useRecords('foodTypes').get(food?.id ?? '');
  const stockTotals = useMemo(
    () => foodType && calculateStockTotals(items.values()).get(foodType.id),
    [items, foodType],
  );

  if (!food) return <FoodSummary food={NO_FOOD} subtitle="Tap a food above, or search for it" />;
  if (!foodType)
    return <FoodSummary food={food} subtitle="New food, added to Foods when you save" />;

  const storageTime = `Keeps ${formatCount(foodType.storage_months, 'month')}`;
  const amounts = [...(stockTotals ?? [])].map(([unit, total]) => formatQuantity(total, unit));
  const stock = `${amounts.join(' + ') || 'none'} in stock`;
  return <FoodSummary food={foodType} subtitle={`${storageTime} · ${stock}`} />;
}
