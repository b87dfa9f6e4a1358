import { MONTH_SOURCE } from '@/lib/transfer/cells/parseDate';
import { NUMBER_SOURCE } from '@/lib/transfer/cells/parseNumber';
import { UNIT_SOURCE } from '@/lib/transfer/cells/units';

interface FreeTextParts {
  name: string;
  amount?: string;
  date?: string;
}

const MAX_TEXT_LENGTH = 150;

const NUMERIC_DATE_SOURCE = '\\d{1,4}[-/.]\\d{1,2}[-/.]\\d{1,4}';
const NAMED_DATE_SOURCE = `(?:\\d{1,2}\\s)?${MONTH_SOURCE}\\.?\\s(?:\\d{1,2},?\\s)?\\d{4}`;
const DATE_PATTERN = new RegExp(
  `(?:^|[\\s(,]+)(?:(?:frozen|infryst|fryst)\\s)?(${NUMERIC_DATE_SOURCE}|${NAMED_DATE_SOURCE})\\)?(?=$|[\\s,])`,
  'i',
);

const MEASURE_SOURCE = `(?:\\d+\\s?[x×]\\s?)?${NUMBER_SOURCE}\\s?${UNIT_SOURCE}`;
const LEADING_AMOUNT_PATTERN = new RegExp(
  `^(${MEASURE_SOURCE}|${NUMBER_SOURCE})\\s+(?:of\\s+)?(\\D.*)$`,
  'i',
);
// A trailing number without a unit is a count only when it is small: "stew 2026" has no amount.
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `^(.*?)[\\s,:(]+(${MEASURE_SOURCE}|[x×]\\s?\\d+|\\d{1,2})\\)?$`,
  'i',
);

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,:–-]+|[\s,–-]+$/g, '');
}

/** Separates the amount and the date from the name in a line such as "2 kg mince 2026-10-03". */
export function splitFreeText(text: string): FreeTextParts {
  if (text.length > MAX_TEXT_LENGTH || !/[\d½¼¾⅓⅔]/.test(text)) return { name: text };

  const date = DATE_PATTERN.exec(text)?.[1];
  const remainder = trimPunctuation(text.replace(DATE_PATTERN, ''));

  const [, leadingAmount, trailingName] = LEADING_AMOUNT_PATTERN.exec(remainder) ?? [];
  if (trailingName) return { name: trimPunctuation(trailingName), amount: leadingAmount, date };

  const [, leadingName, trailingAmount] = TRAILING_AMOUNT_PATTERN.exec(remainder) ?? [];
  if (leadingName) return { name: trimPunctuation(leadingName), amount: trailingAmount, date };

  return { name: remainder, date };
}
