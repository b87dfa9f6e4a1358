import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { useHousehold } from '@/hooks/useHousehold';

type FoodTypeTileProps = { foodTypeId: string | undefined; size?: number };

/** Shows a laid table when there is no such food. */
export function FoodTypeTile({ foodTypeId, size }: FoodTypeTileProps) {
  const foodType = useHousehold((state) => state.data.foodTypes.get(foodTypeId ?? ''));
  if (!foodType) {
    return <ArtworkTile artworkId="fork-and-knife-with-plate" category="meals" size={size} />;
  }
  return <ArtworkTile artworkId={foodType.artwork_id} category={foodType.category} size={size} />;
}
