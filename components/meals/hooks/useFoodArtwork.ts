import { useHousehold } from '@/hooks/useHousehold';
import type { FoodCategory } from '@/lib/domain/records/foodType';

/** Returns the props of an `ArtworkTile`: a plate when there is no such food. */
export function useFoodArtwork(foodTypeId = ''): {
  artworkId: string | null;
  category: FoodCategory;
} {
  const foodType = useHousehold((state) => state.data.foodTypes.get(foodTypeId));
  if (!foodType) return { artworkId: 'fork-and-knife-with-plate', category: 'meals' };
  return { artworkId: foodType.artwork_id, category: foodType.category };
}
