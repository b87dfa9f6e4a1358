import dayjs from 'dayjs';

import { countDaysBetween } from '@/lib/domain/dates';
import type { Unit } from '@/lib/domain/records/fields';

const UNIT_LABELS: Record<Unit, { one: string; other: string }> = {
  pcs: { one: 'pc', other: 'pcs' },
  g: { one: 'g', other: 'g' },
  kg: { one: 'kg', other: 'kg' },
  l: { one: 'l', other: 'l' },
  pack: { one: 'pack', other: 'packs' },
  portion: { one: 'portion', other: 'portions' },
};

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthLong: { day: 'numeric', month: 'long' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export function getUnitLabel(unit: Unit, quantity: number): string {
  return UNIT_LABELS[unit][quantity === 1 ? 'one' : 'other'];
}

/** Formats dates, numbers and money in `locale`, inside English text. */
export function createFormatter(locale: string, currency: string) {
  // Hermes builds an Intl object slowly, so each is created once, when it is first needed.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const moneyFormats = new Map<number, Intl.NumberFormat>();
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  // Each list row shows two dates, and is formatted again whenever it is recycled.
  const shortDateCache = new Map<string, string>();
  const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';

  /** `date` is a calendar date or an instant. */
  function formatDate(date: string | number | Date, style: DateStyle): string {
    const dateFormat =
      dateFormats.get(style) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
    dateFormats.set(style, dateFormat);
    // `dateFormat` keeps the time zone of its creation. Noon has the same date in both zones.
    return dateFormat.format(typeof date === 'string' ? dayjs(date).hour(12).toDate() : date);
  }

  /** Returns "7 Jul", with the year when the date is about a year or more from `today`. */
  function formatShortDate(date: string, today: string): string {
    const style = Math.abs(countDaysBetween(today, date)) < 335 ? 'dayMonth' : 'medium';
    const key = `${date}/${style}`;
    const text = shortDateCache.get(key) ?? formatDate(date, style);
    shortDateCache.set(key, text);
    return text;
  }

  /** Omits the decimals of a whole amount. */
  function formatMoney(amount: number, maxDecimalCount = 2): string {
    const isWhole = Number.isInteger(Number(amount.toFixed(maxDecimalCount)));
    const decimalCount = isWhole ? 0 : maxDecimalCount;
    const moneyFormat =
      moneyFormats.get(decimalCount) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
        minimumFractionDigits: Math.min(2, decimalCount),
        maximumFractionDigits: decimalCount,
      });
    moneyFormats.set(decimalCount, moneyFormat);
    return moneyFormat.format(amount);
  }

  return {
    formatDate,
    formatShortDate,
    formatMoney,
    compareNames: new Intl.Collator(locale).compare,
    formatNumber: (value: number) => numberFormat.format(value),
    /** Returns text that `parseDecimal` reads back: Latin digits and no grouping. */
    formatDecimalInput: (value: number) => String(value).replace('.', decimalSeparator),
    formatQuantity: (quantity: number, unit: Unit) =>
      `${numberFormat.format(quantity)} ${getUnitLabel(unit, quantity)}`,
    /** Returns "1 item" or "3 items". */
    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
    /** Returns "Yesterday", "Today" or "Tomorrow", and any other date in `style`. */
    formatRelativeDate: (date: string, today: string, style: DateStyle) =>
      RELATIVE_DAY_LABELS[countDaysBetween(today, date)] ?? formatDate(date, style),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
