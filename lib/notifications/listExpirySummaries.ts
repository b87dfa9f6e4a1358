import dayjs from 'dayjs';

import type { Formatter } from '@/lib/domain/createFormatter';
import { addDays, getLocalDate } from '@/lib/domain/dates';
import { EXPIRING_THRESHOLD_DAYS } from '@/lib/domain/expiry';
import { formatNameList } from '@/lib/domain/formatNameList';
import { type InventoryEntry, listInventoryEntries } from '@/lib/domain/inventoryEntries';
import { DAYS_PER_WEEK } from '@/lib/domain/meals/weeks';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { Reminder } from '@/lib/services/ReminderScheduler';

const SUMMARY_HOUR = 17;
/** A local notification's text is fixed, so each week has its own, scheduled ahead. */
const SUMMARY_WEEK_COUNT = 8;

function listSundays(today: string): string[] {
  const dayCount = (DAYS_PER_WEEK - dayjs(today).day()) % DAYS_PER_WEEK;
  return Array.from({ length: SUMMARY_WEEK_COUNT }, (_, weekIndex) =>
    addDays(today, dayCount + weekIndex * DAYS_PER_WEEK),
  );
}

function createSummary(date: string, entries: InventoryEntry[], formatter: Formatter): Reminder {
  const names = [...new Set(entries.map(({ name }) => name))];
  return {
    id: `expiry-summary-${date}`,
    fireAt: dayjs(date).hour(SUMMARY_HOUR).toDate(),
    content: {
      kind: 'expirySummary',
      title: `${formatter.formatCount(entries.length, 'item')} to eat soon`,
      body: `Best before within ${EXPIRING_THRESHOLD_DAYS} days: ${formatNameList(names)}.`,
      url: '/?filter=expiring',
    },
  };
}

/** Lists a summary for each coming Sunday on which the Expiring filter will have items. */
export function listExpirySummaries(
  data: HouseholdData,
  now: number,
  formatter: Formatter,
): Reminder[] {
  const entries = listInventoryEntries(data);
  return listSundays(getLocalDate(now)).flatMap((date) => {
    const lastDate = addDays(date, EXPIRING_THRESHOLD_DAYS);
    const expiringEntries = entries.filter(
      ({ bestBefore }) => bestBefore >= date && bestBefore <= lastDate,
    );
    return expiringEntries.length > 0 ? [createSummary(date, expiringEntries, formatter)] : [];
  });
}
