import { LIMITS } from '@/constants/limits';
import type { Formatter } from '@/lib/domain/createFormatter';
import type { ExceededLimit } from '@/lib/transfer/createImportPlan';
import type { RowNotice, RowProblem, SourceProblem } from '@/lib/transfer/importProblems';
import { MAX_COLUMN_COUNT } from '@/lib/transfer/table/detectLayout';
import type { ImportField } from '@/lib/transfer/table/importFields';

const MAX_QUOTE_LENGTH = 40;
export const MAX_CAPTION_LENGTH = 80;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const RESAVE_ADVICE = 'Copy the cells and paste them here, or save it as “CSV UTF-8”.';

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  quantity: 'Quantity',
  unit: 'Unit',
  frozenOn: 'Frozen date',
  bestBefore: 'Best before',
  freezer: 'Freezer',
  compartment: 'Compartment',
  price: 'Price',
  label: 'Label',
  note: 'Note',
  storageMonths: 'Storage months',
  category: 'Category',
};

/** These often apply to every row, so they are counted above the list: "3 rows have …". */
export const SUMMARY_NOTICE_MESSAGES: [RowNotice, string][] = [
  ['defaultDate', 'no frozen date, so today is used'],
  ['defaultAmount', 'no amount, so 1 is used'],
];

export const ROW_NOTICE_MESSAGES: Partial<Record<RowNotice, string>> = {
  assumedYear: 'No year, so the latest is used',
  futureDate: 'The frozen date is in the future',
  unknownCompartment: 'No compartment, since only the owner can add one',
};

export function getLimitMessage(limit: ExceededLimit, { formatNumber }: Formatter): string {
  const maxCount = formatNumber(LIMITS[limit]);
  switch (limit) {
    case 'itemCount':
      return `A household can keep ${maxCount} items, and this list would go over that. Import fewer rows.`;
    case 'foodTypeCount':
      return `A household can have ${maxCount} foods, and this list would go over that. Check the Name column, or import fewer rows.`;
    case 'freezerCount':
      return `A household can have ${maxCount} freezers, and this list would go over that. Check the Freezer column, or pick existing freezers.`;
    case 'compartmentCount':
      return `A freezer can have ${maxCount} compartments, and this list would go over that. Check the Compartment column.`;
  }
}

export function truncateText(text: string, maxLength = MAX_QUOTE_LENGTH): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}

export function getSourceProblemMessage(
  problem: SourceProblem,
  { formatNumber }: Formatter,
): string {
  switch (problem.code) {
    case 'tooLarge':
      return `A list can be at most ${LIMITS.importByteCount / BYTES_PER_MEGABYTE} MB. Split it into smaller ones.`;
    case 'tooManyRows':
      return `A list can have at most ${formatNumber(LIMITS.importRowCount)} rows. Remove some and try again.`;
    case 'tooManyColumns':
      return `A list can have at most ${MAX_COLUMN_COUNT} columns. Put each food on a row of its own.`;
    case 'workbook':
      return `That file is a spreadsheet workbook. ${RESAVE_ADVICE}`;
    case 'notUtf8':
      return `That list isn’t UTF-8 text, so letters such as å and ä would be garbled. ${RESAVE_ADVICE}`;
    case 'unreadable':
      return 'That list couldn’t be opened. Try again, or paste its text here.';
    case 'empty':
      return 'There is nothing to import in that list. Put one food on each row.';
    case 'unclosedQuote':
      return `Line ${problem.lineNumber} has a quotation mark out of place. Remove it and try again.`;
  }
}

export function getRowProblemMessage(problem: RowProblem): string {
  switch (problem.code) {
    case 'notAnItem':
      return 'A heading or a total, not a food.';
    case 'extraCells':
      return 'More cells than there are headings. Look for a stray comma or semicolon.';
    case 'missingName':
      return 'No name.';
    case 'missingAmount':
      return 'A unit but no amount.';
    case 'needsAnswer':
      return 'Waiting for your answer above.';
    case 'invalidAmount':
      return `${quoteText(problem.text)} isn’t an amount. Write it like 2 or 500 g.`;
    case 'invalidUnit':
      return `${quoteText(problem.text)} isn’t a known unit. Use pcs, pack, portion, g, kg, lb, oz, l, dl or ml.`;
    case 'conflictingUnits':
      return `${quoteText(problem.text)} has another unit than the Unit column.`;
    case 'invalidDate':
      return `${quoteText(problem.text)} isn’t a date. Write it like 3 Oct 2026.`;
    case 'missingYear':
      return `The best-before date ${quoteText(problem.text)} needs a four-digit year.`;
    case 'invalidPrice':
      return `${quoteText(problem.text)} isn’t a price. Write it like 49.90.`;
    case 'outOfRange':
      return `${FIELD_LABELS[problem.field]}: ${problem.schemaMessage}`;
  }
}
