import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { recipeSchema } from '@/lib/domain/recipe';

const RECIPE_DIRECTORY = 'functions/data/recipes';

const recipeArtworkSchema = z.strictObject({
  dish_id: z.string(),
  ingredient_ids: z.array(z.string()).min(2).max(3),
  tint: z.enum(['peach', 'yellow', 'green', 'blue', 'lilac']),
});

const recipeFileSchema = recipeSchema
  .omit({ id: true, image_uri: true })
  .extend({ artwork: recipeArtworkSchema })
  .strict();

export type RecipeArtwork = z.infer<typeof recipeArtworkSchema>;
export type RecipeFile = z.infer<typeof recipeFileSchema> & { id: string };

function readRecipeFile(fileName: string): RecipeFile {
  const filePath = path.join(RECIPE_DIRECTORY, fileName);
  const result = recipeFileSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath} is not a valid recipe:\n${z.prettifyError(result.error)}`);
  }
  return { id: path.basename(fileName, '.json'), ...result.data };
}

/** Returns the validated recipe sources, sorted by id. */
export function readRecipeFiles(): RecipeFile[] {
  return readdirSync(RECIPE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map(readRecipeFile);
}
