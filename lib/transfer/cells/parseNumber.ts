import { parseDecimal } from '@/lib/domain/parseDecimal';

export type DecimalSeparator = '.' | ',';

/** The value of a number under each decimal separator with which it is valid. */
export type NumberReadings = Partial<Record<DecimalSeparator, number>>;

const FRACTION_GLYPHS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
};

/** A regular expression source for the text that `listNumberReadings` may accept. */
export const NUMBER_SOURCE =
  "(?:(?:\\d+\\s)?\\d/[1-9]|(?:\\d+\\s?)?[½¼¾⅓⅔]|[.,]?\\d+(?:[.,'’]\\d+|\\s\\d{3}(?!\\d))*(?:e[-+]?\\d+)?)";

const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d)\/([1-9])$/;
const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[1-9]\d{0,2}([,'’]\d{3})+(\.\d+)?$/,
  ',': /^[1-9]\d{0,2}([.'’]\d{3})+(,\d+)?$/,
};

function parseFraction(text: string): number | null {
  const spelledText = text.replace(/[½¼¾⅓⅔]/, (glyph) => ` ${FRACTION_GLYPHS[glyph]}`).trim();
  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(spelledText) ?? [];
  return numerator ? Number(whole) + Number(numerator) / Number(denominator) : null;
}

function parseWithSeparator(text: string, separator: DecimalSeparator): number | undefined {
  const groupSeparator = separator === '.' ? ',' : '.';
  if (GROUPED_PATTERNS[separator].test(text)) {
    const ungroupedText = text.split(groupSeparator).join('').replace(/['’]/g, '');
    return parseDecimal(ungroupedText) ?? undefined;
  }
  if (text.includes(groupSeparator)) return undefined;
  if (/^\d+([.,]\d+)?e[-+]?\d+$/i.test(text)) return Number(text.replace(',', '.'));
  return parseDecimal(text) ?? parseFraction(text) ?? undefined;
}

/** "1,5" has one reading, "1,234" has two that differ, and "15" has two that are equal. */
export function listNumberReadings(text: string): NumberReadings {
  return { '.': parseWithSeparator(text, '.'), ',': parseWithSeparator(text, ',') };
}

export function isAmbiguousNumber(readings: NumberReadings): boolean {
  const { '.': pointReading, ',': commaReading } = readings;
  return pointReading !== undefined && commaReading !== undefined && pointReading !== commaReading;
}
