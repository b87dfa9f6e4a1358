// A formula, or text such as "007" or "3/4" that a spreadsheet would turn into a number or a date.
// A short plain integer looks the same either way. Leading apostrophes make the escape reversible.
const EVALUATED_TEXT_PATTERN = /^'*(?:[=+\-@]|(?![1-9]\d{0,10}$)[\d(.,][\d\s.,/:%()e+-]*$)/i;

/** Prefixes an apostrophe to text that a spreadsheet would otherwise evaluate. */
export function escapeSpreadsheetText(text: string): string {
  return EVALUATED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeSpreadsheetText(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
