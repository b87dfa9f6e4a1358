/** Keeps each number on the same line as the word after it, as in "74 °C" or "10 Nov". */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(/(\d) /g, '$1\u00A0');
}
