import { normalizeName } from '@/lib/domain/normalizeName';
import { DEFAULT_STORAGE_MONTHS, type FoodType } from '@/lib/domain/records/foodType';
import { createFoodReference } from '@/lib/mutations/commandBuilders';
import type { FoodReference } from '@/lib/mutations/commands';
import type { ParsedRow } from '@/lib/transfer/preview/parseRow';

export interface FoodMatch {
  reference: FoodReference;
  /** Null when the import creates the food. */
  foodType: FoodType | null;
  /** True when the row uses another word than the food's name. */
  isAlias: boolean;
}

function listSingularAndPluralForms(name: string): string[] {
  return [name, name.replace(/s$/, ''), name.replace(/es$/, ''), `${name}s`, `${name}es`];
}

/** Matches by name, then by alias, singular or plural. Rows with the same new name share one food. */
export function createFoodMatcher(foodTypes: Iterable<FoodType>, createId: () => string) {
  const matchesByName = new Map<string, FoodMatch>();
  const matchesByAlias = new Map<string, FoodMatch>();
  for (const foodType of foodTypes) {
    const match = { reference: createFoodReference(foodType), foodType, isAlias: false };
    const aliasMatch = { ...match, isAlias: true };
    matchesByName.set(normalizeName(foodType.name), match);
    for (const alias of [foodType.name, foodType.predefined_name ?? '', ...foodType.aliases]) {
      matchesByAlias.set(normalizeName(alias), aliasMatch);
    }
  }

  function findAliasMatch(name: string): FoodMatch | undefined {
    const forms = listSingularAndPluralForms(name).filter(Boolean);
    return forms.map((form) => matchesByAlias.get(form)).find(Boolean);
  }

  return function matchFood(row: ParsedRow): FoodMatch {
    const name = normalizeName(row.name);
    // An exported row defines its food, so a custom "Lax" is not restored as "Salmon fillet".
    const definesFood = row.storageMonths !== null && row.category !== null;
    const match = matchesByName.get(name) ?? (definesFood ? undefined : findAliasMatch(name));
    if (match) return match;

    const reference = {
      id: createId(),
      name: row.name,
      storage_months: row.storageMonths ?? DEFAULT_STORAGE_MONTHS,
      default_unit: row.unit,
      category: row.category ?? 'other',
    };
    const newMatch = { reference, foodType: null, isAlias: false };
    matchesByName.set(name, newMatch);
    return newMatch;
  };
}
