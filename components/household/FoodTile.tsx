import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { useHousehold } from '@/hooks/useHousehold';

/** The picture of a food that may have been deleted since. */
export function FoodTile({ foodTypeId }: { foodTypeId: string }) {
  const foodType = useHousehold((state) => state.data.foodTypes.get(foodTypeId));

  return <ArtworkTile artworkId={foodType?.artwork_id} category={foodType?.category ?? 'other'} />;
}
