import { useHousehold } from '@/hooks/useHousehold';
import type { FoodCategory } from '@/lib/domain/records/foodType';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

/** Returns the props of an `ArtworkTile`: the meal's first food, or else a plate. */
export function useMealArtwork({ lines }: MealPlan): {
  artworkId: string | null;
  category: FoodCategory;
} {
  const foodType = useHousehold(
    (state) => lines[0] && state.data.foodTypes.get(lines[0].food_type_id),
  );
  if (!foodType) return { artworkId: 'fork-and-knife-with-plate', category: 'meals' };
  return { artworkId: foodType.artwork_id, category: foodType.category };
}
