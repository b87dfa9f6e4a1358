import type { FoodType } from '@/lib/domain/records/foodType';
import { createSearchMatcher, createSearchText } from '@/lib/domain/search';

// Records are immutable, so each food's names are normalized once and not for every keystroke.
const searchTextsByFoodType = new WeakMap<FoodType, string[]>();

/** The name comes first. A renamed food is still found by its predefined name. */
function getSearchTexts(foodType: FoodType): string[] {
  let searchTexts = searchTextsByFoodType.get(foodType);
  if (!searchTexts) {
    const { name, aliases, predefined_name } = foodType;
    searchTexts = [name, ...aliases, predefined_name ?? name].map(createSearchText);
    searchTextsByFoodType.set(foodType, searchTexts);
  }
  return searchTexts;
}

/** From the best match to the worst. */
const RANKS = {
  name: { whole: 0, prefix: 2, wordPrefix: 3, substring: 6 },
  alias: { whole: 1, prefix: 4, wordPrefix: 5, substring: 7 },
};

/** Returns a function that ranks a food against `query`; Infinity means no match. */
function createRanker(query: string): (foodType: FoodType) => number {
  const isMatch = createSearchMatcher(query);
  const queryLength = query.trim().normalize('NFC').length;
  const startsWithQuery = (text: string) => isMatch(createSearchText(text.slice(0, queryLength)));

  function rankText(searchText: string, index: number): number {
    if (!isMatch(searchText)) return Infinity;
    const ranks = index === 0 ? RANKS.name : RANKS.alias;
    const text = searchText.normalize('NFC');
    if (startsWithQuery(text)) return text.length === queryLength ? ranks.whole : ranks.prefix;
    return text.split(/[\s-]/).some(startsWithQuery) ? ranks.wordPrefix : ranks.substring;
  }

  return (foodType) => Math.min(...getSearchTexts(foodType).map(rankText));
}

/** Searches names and aliases, the best match first. Equal matches keep the order of `foodTypes`. */
export function searchFoodTypes(foodTypes: readonly FoodType[], query: string): FoodType[] {
  if (query.trim() === '') return [...foodTypes];

  const rankFoodType = createRanker(query);
  return foodTypes
    .map((foodType, index) => ({ foodType, index, rank: rankFoodType(foodType) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ foodType }) => foodType);
}
