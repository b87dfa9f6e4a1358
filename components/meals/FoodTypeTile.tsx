import { useFoodArtwork } from '@/components/meals/hooks/useFoodArtwork';
import { ArtworkTile } from '@/components/ui/ArtworkTile';

export function FoodTypeTile({ foodTypeId, size }: { foodTypeId?: string; size?: number }) {
  const artworkProps = useFoodArtwork(foodTypeId);
  return <ArtworkTile {...artworkProps} size={size} />;
}
