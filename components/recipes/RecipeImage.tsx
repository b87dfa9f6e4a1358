import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@/lib/domain/recipe';

/** The dish is in the middle of a wide image, so a taller `aspectRatio` crops only the sides. */
export function RecipeImage({ recipe, aspectRatio }: { recipe: Recipe; aspectRatio: number }) {
  return (
    <Image
      source={{ uri: recipe.image_uri }}
      accessible
      accessibilityLabel={`Picture of ${recipe.title}`}
      contentFit="cover"
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%' },
});
