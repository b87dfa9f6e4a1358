import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { getArtworkId } from '@/components/ui/getArtworkId';
import { Tile } from '@/components/ui/Tile';
import type { Tint } from '@/constants/theme';

const CATEGORY_TINTS = {
  meat: 'rose',
  poultry: 'rose',
  fish: 'sky',
  shellfish: 'sky',
  vegetables: 'mint',
  fruit: 'lilac',
  herbs: 'mint',
  bakery: 'honey',
  dairy: 'sky',
  meals: 'honey',
  desserts: 'lilac',
  other: 'sky',
} as const satisfies Record<string, Tint>;

type ArtworkTileProps = {
  /** Without it, the category's picture is shown. */
  artworkId?: string | null;
  category?: keyof typeof CATEGORY_TINTS;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export const ArtworkTile = memo(function ArtworkTile({
  artworkId,
  category = 'other',
  size = 44,
  style,
}: ArtworkTileProps) {
  return (
    <Tile tint={CATEGORY_TINTS[category]} size={size} style={style}>
      <Artwork artworkId={getArtworkId(artworkId, category)} size={Math.round(size * 0.7)} />
    </Tile>
  );
});
