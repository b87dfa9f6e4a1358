import { CATEGORY_ARTWORK_IDS, INTERFACE_ARTWORK_IDS } from '@/constants/artwork';
import foodTypes from '@/functions/data/food-types.json';

/** Returns the distinct, sorted ids of the artwork that is bundled with the app. */
export function listArtworkIds(): string[] {
  const artworkIds = new Set([
    ...foodTypes.map((foodType) => foodType.artwork_id),
    ...Object.values(CATEGORY_ARTWORK_IDS),
    ...INTERFACE_ARTWORK_IDS,
  ]);
  return [...artworkIds].sort();
}
