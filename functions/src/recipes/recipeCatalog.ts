import { z } from 'zod';

import catalogJson from '@/functions/data/generated/recipeCatalog.json';
import { recipeSchema } from '@/lib/domain/recipe';

/** Generated from functions/data/recipes/ by scripts/exportRecipeImages.ts, sorted by id. */
export const RECIPE_CATALOG = z.array(recipeSchema).parse(catalogJson);
