import foodTypes from '@/functions/data/food-types.json';
import vocabulary from '@/functions/data/recipe-vocabulary.json';
import { normalizeName } from '@/lib/domain/normalizeName';
import type { PlannedFood } from '@/lib/domain/recipe';

type Term = { words: string[]; keys: string[]; isAmbiguous: boolean };

function singularizeWord(word: string): string {
  return word
    .replace(/ies$/, 'y')
    .replace(/(ch|sh|o)es$/, '$1')
    .replace(/(?<=..[^s])s$/, '');
}

function splitWords(text: string): string[] {
  return (normalizeName(text).match(/\p{L}+/gu) ?? []).map(singularizeWord);
}

function createTerm(phrase: string, keys: string[]): Term {
  return {
    words: splitWords(phrase),
    keys,
    isAmbiguous: vocabulary.ambiguous_terms.includes(normalizeName(phrase)),
  };
}

const PREDEFINED_KEYS = new Set(foodTypes.map((foodType) => foodType.key));
const PREPOSITIONS = new Set(vocabulary.prepositions.flatMap(splitWords));
const EXCLUDED_WORDS = new Set(vocabulary.excluded_words.flatMap(splitWords));

const TERMS = [
  ...vocabulary.general_terms.flatMap(({ phrases, keys }) =>
    phrases.map((phrase) => createTerm(phrase, keys)),
  ),
  ...foodTypes.flatMap(({ key, name, aliases }) =>
    [name, ...aliases].map((phrase) => createTerm(phrase, [key])),
  ),
  ...vocabulary.product_words.map((word) => createTerm(word, [])),
];

/** Returns the words before the first preposition: "chicken" in "chicken with rice". */
function getSubjectWords(words: string[]): string[] {
  const endIndex = words.findIndex((word, index) => index > 0 && PREPOSITIONS.has(word));
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

/** The last noun says what a food is ("carrot cake"), so the term that ends last wins. */
function findHeadTerm(words: string[]): Term | undefined {
  const getEndIndex = (term: Term) => Math.max(...term.words.map((word) => words.indexOf(word)));

  return TERMS.filter((term) => term.words.every((word) => words.includes(word))).sort(
    (first, second) =>
      Number(first.isAmbiguous) - Number(second.isAmbiguous) ||
      getEndIndex(second) - getEndIndex(first) ||
      second.words.length - first.words.length,
  )[0];
}

/** Returns the keys of the predefined foods that a planned food stands for; empty when unknown. */
export function resolveFoodTypeKeys({ key, name }: PlannedFood): string[] {
  if (key !== null && PREDEFINED_KEYS.has(key)) return [key];

  const words = splitWords(name);
  const term = findHeadTerm(getSubjectWords(words));
  if (!term) return [];

  const isExcluded = words.some((word) => EXCLUDED_WORDS.has(word) && !term.words.includes(word));
  return isExcluded ? [] : term.keys;
}
