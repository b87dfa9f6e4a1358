import { addDays } from '@/lib/domain/dates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The `YYYY-MM-DD` value of a date under each order with which it is valid. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const MONTH_NAMES = [
  'january januari jan',
  'february februari feb febr',
  'march mars mar',
  'april apr',
  'may maj',
  'june juni jun',
  'july juli jul',
  'august augusti aug',
  'september sep sept',
  'october oktober oct okt',
  'november nov',
  'december dec',
].map((names) => names.split(' '));

/** A regular expression source that matches every English and Swedish month name. */
export const MONTH_SOURCE = `(?:${MONTH_NAMES.flat().join('|')})`;

const MAX_DATE_LENGTH = 50;
const TIME_PATTERN = /(?:t|,?\s+(?:at |kl\.? )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun|mån|tis|ons|tor|fre|lör|sön)[a-z]*/;
const FILLER_PATTERN = /\b(?:den|of|the)\b|(\d)(?:st|nd|rd|th|:e|:a)\b/g;
const SPREADSHEET_EPOCH = '1899-12-30';

type DatePart = string | number | undefined;

/** Returns undefined unless the parts are a calendar date in the years 1900 to 2199. */
function formatDate(yearPart: DatePart, monthPart: DatePart, dayPart: DatePart) {
  const year = Number(yearPart) + (String(yearPart).length === 2 ? 2000 : 0);
  const monthIndex = Number(monthPart) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayPart)));
  const isValid = year >= 1900 && year < 2200 && date.getUTCFullYear() === year;
  return isValid && date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : undefined;
}

/** The readings of a spelling that means the same under every order. */
function createFixedReadings(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function parseNamedMonth(tokens: string[], monthTokenIndex: number, month: number): DateReadings {
  const [first, second, ...rest] = tokens.filter((_, index) => index !== monthTokenIndex);
  if (first === undefined || rest.length > 0) return {};
  if (first.length === 4) return createFixedReadings(formatDate(first, month, second ?? 1));
  return createFixedReadings(formatDate(second, month, first));
}

function parseDigits(digits: string): DateReadings {
  // A date cell without a date format shows its serial number: 46298 is 2026-10-03.
  if (/^[3-5]\d{4}$/.test(digits)) {
    return createFixedReadings(addDays(SPREADSHEET_EPOCH, Number(digits)));
  }
  const [, year, month, day] = /^(\d{4}|\d{2})(\d{2})(\d{2})$/.exec(digits) ?? [];
  if (year?.length === 4) return createFixedReadings(formatDate(year, month, day));
  return year && month && day ? parseNumericParts([year, month, day], true) : {};
}

function parseNumericParts(parts: string[], mayStartWithYear: boolean): DateReadings {
  const [first = '', second = '', third] = parts;
  if (parts.length > 3) return {};
  if (first.length === 4) return createFixedReadings(formatDate(first, second, third ?? 1));
  if (third === undefined) {
    return second.length === 4 ? createFixedReadings(formatDate(second, first, 1)) : {};
  }
  return {
    dayFirst: formatDate(third, second, first),
    monthFirst: formatDate(third, first, second),
    yearFirst: mayStartWithYear ? formatDate(first, second, third) : undefined,
  };
}

/** A date without a day is the first of its month. A date without a year has no reading. */
export function listDateReadings(text: string): DateReadings {
  if (text.length > MAX_DATE_LENGTH) return {};
  const dateText = text
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(FILLER_PATTERN, '$1');
  const tokens = dateText.match(/\d+|[^\d\s.,/'’–-]+/g) ?? [];

  const monthTokenIndex = tokens.findIndex((token) => /\D/.test(token));
  if (monthTokenIndex >= 0) {
    const monthName = tokens[monthTokenIndex] ?? '';
    const month = MONTH_NAMES.findIndex((names) => names.includes(monthName)) + 1;
    return parseNamedMonth(tokens, monthTokenIndex, month);
  }
  // Only the Swedish 26-10-03 puts a two-digit year first.
  const mayStartWithYear = /^\d\d-\d\d-\d\d$/.test(dateText);
  return tokens.length === 1
    ? parseDigits(tokens.join(''))
    : parseNumericParts(tokens, mayStartWithYear);
}

/** Returns the different dates among the readings. */
export function listDistinctDates(readings: DateReadings): string[] {
  return [...new Set(Object.values(readings))].filter((date) => date !== undefined);
}

export function isCompleteDate(text: string): boolean {
  return listDistinctDates(listDateReadings(text)).length > 0;
}

/** Reads a date without a year, such as "3 Oct", as its latest occurrence up to `today`. */
export function listYearlessReadings(text: string, today: string): DateReadings {
  const currentYear = Number(today.slice(0, 4));
  if (/^\d+$/.test(text) || !/\d/.test(text)) return {};

  const readings: DateReadings = {};
  for (const year of [currentYear - 1, currentYear]) {
    const yearReadings = listDateReadings(`${text} ${year}`);
    for (const order of DATE_ORDERS) {
      const date = yearReadings[order];
      if (date !== undefined && date <= today) readings[order] = date;
    }
  }
  return readings;
}
