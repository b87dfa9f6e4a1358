const COMBINING_MARKS = /[\u0300-\u036f]/g;
const REGEXP_SYNTAX = /[.*+?^${}()|[\]\\]/g;

/** Accented letters that Unicode does not decompose into a base letter and a mark. */
const STROKED_LETTERS: Record<string, string> = { o: 'ø', l: 'ł', d: 'đ' };

/** Returns the form of a text that a matcher from `createSearchMatcher` tests. */
export function createSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD');
}

function createLetterPattern(letter: string): string {
  const decomposedLetter = letter.normalize('NFD');
  const isAccented = decomposedLetter.replace(COMBINING_MARKS, '') !== decomposedLetter;
  if (isAccented) return decomposedLetter.replace(REGEXP_SYNTAX, '\\$&');

  const strokedLetter = STROKED_LETTERS[letter];
  const basePattern = strokedLetter
    ? `[${letter}${strokedLetter}]`
    : letter.replace(REGEXP_SYNTAX, '\\$&');
  return `${basePattern}${COMBINING_MARKS.source}*`;
}

/**
 * Compiles a query once for many texts. Every word of the query must occur. An unaccented letter
 * also matches its accented forms; an accented letter matches only itself.
 */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = query.toLowerCase().normalize('NFC').split(/\s+/).filter(Boolean);
  const patterns = words.map((word) => new RegExp([...word].map(createLetterPattern).join('')));
  return (searchText) => patterns.every((pattern) => pattern.test(searchText));
}

export function matchesSearch(text: string, query: string): boolean {
  return createSearchMatcher(query)(createSearchText(text));
}
