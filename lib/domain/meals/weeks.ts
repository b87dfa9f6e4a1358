import dayjs from 'dayjs';

import type { Formatter } from '@/lib/domain/createFormatter';
import { addDays, countDaysBetween } from '@/lib/domain/dates';

export const DAYS_PER_WEEK = 7;
const THURSDAY = 4;

/** `firstWeekday` is 0 for Sunday. */
export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((dayjs(date).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

function getWeekEnd(weekStart: string): string {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** Returns the ISO 8601 number, which the week's Thursday decides. */
export function getWeekNumber(weekStart: string): number {
  const thursday = getWeekStart(getWeekEnd(weekStart), THURSDAY);
  const yearStart = `${thursday.slice(0, 4)}-01-01`;
  return Math.floor(countDaysBetween(yearStart, thursday) / DAYS_PER_WEEK) + 1;
}

/** Returns "11–17 January", or "25 Oct – 1 Nov" across two months. */
export function formatWeekRange(weekStart: string, today: string, formatter: Formatter): string {
  const { formatDate, formatNumber } = formatter;
  const weekEnd = getWeekEnd(weekStart);
  const isCurrentYear = dayjs(weekEnd).isSame(today, 'year');
  if (!isCurrentYear || !dayjs(weekEnd).isSame(weekStart, 'month')) {
    const endText = formatDate(weekEnd, isCurrentYear ? 'dayMonth' : 'medium');
    return `${formatDate(weekStart, 'dayMonth')} – ${endText}`;
  }

  // Hermes has no formatRange. Replacing the day keeps the locale's order of day and month.
  const startDay = formatNumber(dayjs(weekStart).date());
  const endDay = formatNumber(dayjs(weekEnd).date());
  return formatDate(weekEnd, 'dayMonthLong').replace(endDay, `${startDay}–${endDay}`);
}
