import dayjs from 'dayjs';

const DATE_FORMAT = 'YYYY-MM-DD';
export const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

/** Returns the local calendar date of an instant. */
export function getLocalDate(timestamp: number | Date): string {
  return dayjs(timestamp).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Adds calendar months, clamping to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  // Start-up calls this for every item, and dayjs takes over ten times as long.
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthCount;
  const sameDayTime = Date.UTC(year, monthIndex, Number(date.slice(8)));
  const lastDayTime = Date.UTC(year, monthIndex + 1, 0);
  return new Date(Math.min(sameDayTime, lastDayTime)).toISOString().slice(0, DATE_FORMAT.length);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  // Date.parse reads a date-only string as UTC midnight, so no day is 23 or 25 hours long.
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
