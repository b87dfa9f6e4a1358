import { z } from 'zod';

// The integer part may be grouped in threes by spaces, as in "1 250,50".
const DECIMAL_PATTERN = /^(\d+|\d{1,3}(\s\d{3})+)?([.,]\d*)?$/;

/** Parses a non-negative number with a decimal comma or point. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!/\d/.test(trimmedText) || !DECIMAL_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(/\s/g, '').replace(',', '.'));
}

/** Turns a record's number schema into the schema of the text field that edits it. */
export function createDecimalInputSchema(numberSchema: z.ZodNumber | z.ZodInt) {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? Number.NaN)
    .pipe(numberSchema);
}
