import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Recipe } from '@/lib/domain/recipe';

export function RecipeImage({ recipe }: { recipe: Recipe }) {
  return (
    <Image
      source={{ uri: recipe.image_uri }}
      accessible
      accessibilityLabel={`Picture of ${recipe.title}`}
      contentFit="cover"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 780 / 366 },
});
