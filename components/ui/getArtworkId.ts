import { CATEGORY_ARTWORK_IDS } from '@/constants/artwork';

/** Falls back to the category's artwork for a food that has none. */
export function getArtworkId(
  artworkId: string | null | undefined,
  category: keyof typeof CATEGORY_ARTWORK_IDS,
): string {
  return artworkId ?? CATEGORY_ARTWORK_IDS[category];
}
