import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Recipe } from '@/lib/domain/recipe';
import { readRecipeFiles, type RecipeFile } from '@/scripts/recipes/readRecipeFiles';
import { renderRecipeImage } from '@/scripts/recipes/renderRecipeImage';

const CATALOG_PATH = 'functions/data/generated/recipeCatalog.json';

async function buildRecipe({ artwork, ...fields }: RecipeFile): Promise<Recipe> {
  const image = await renderRecipeImage(artwork);
  return { ...fields, image_uri: `data:image/webp;base64,${image.toString('base64')}` };
}

async function exportRecipeCatalog(): Promise<void> {
  const recipes = await Promise.all(readRecipeFiles().map(buildRecipe));
  await mkdir(path.dirname(CATALOG_PATH), { recursive: true });
  await writeFile(CATALOG_PATH, JSON.stringify(recipes));
}

void exportRecipeCatalog();
