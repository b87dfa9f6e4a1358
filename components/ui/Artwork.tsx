import { Image } from 'expo-image';
import { type ComponentProps, memo } from 'react';

import { ARTWORK_SOURCES } from '@/assets/generated/artworkSources';

type ArtworkProps = {
  artworkId: string;
  size: number;
  style?: ComponentProps<typeof Image>['style'];
};

/** Decorative: the text beside it names the food. */
export const Artwork = memo(function Artwork({ artworkId, size, style }: ArtworkProps) {
  return (
    <Image
      source={ARTWORK_SOURCES[artworkId]}
      recyclingKey={artworkId}
      alt=""
      accessible={false}
      cachePolicy="memory"
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
});
