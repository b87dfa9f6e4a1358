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
  return normalizeName(text).match(/\p{L}+/gu) ?? [];
}

function createTerm(phrase: string, keys: string[]): Term {
  return {
    words: splitWords(phrase).map(singularizeWord),
    keys,
    isAmbiguous: vocabulary.ambiguous_terms.includes(normalizeName(phrase)),
  };
}

const PREDEFINED_KEYS = new Set(foodTypes.map((foodType) => foodType.key));
const PREPOSITIONS = new Set(vocabulary.prepositions);
// Compared as written, not singularized: "bones" excludes a food, "bone-in" does not.
const EXCLUDED_WORDS = new Set(vocabulary.excluded_words);

const TERMS = [
  ...vocabulary.general_terms.flatMap(({ phrases, keys }) =>
    phrases.map((phrase) => createTerm(phrase, keys)),
  ),
  ...foodTypes.flatMap(({ key, name, aliases }) =>
    [name, ...aliases].map((phrase) => createTerm(phrase, [key])),
  ),
  ...vocabulary.product_terms.map((phrase) => createTerm(phrase, [])),
];

/** Returns the words before the first preposition: "chicken" in "chicken with rice". */
function getSubjectWords(words: string[]): string[] {
  const endIndex = words.findIndex((word, index) => index > 0 && PREPOSITIONS.has(word));
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

function findExactTerm(words: string[]): Term | undefined {
  return TERMS.find((term) => term.words.join(' ') === words.join(' '));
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

  const writtenWords = splitWords(name);
  const words = writtenWords.map(singularizeWord);
  const term = findExactTerm(words) ?? findHeadTerm(getSubjectWords(words));
  if (!term) return [];

  const isExcluded = writtenWords.some(
    (word) => EXCLUDED_WORDS.has(word) && !term.words.includes(singularizeWord(word)),
  );
  return isExcluded ? [] : term.keys;
}
