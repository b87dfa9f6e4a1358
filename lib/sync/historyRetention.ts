import dayjs from 'dayjs';

import { getLocalDate } from '@/lib/domain/dates';
import type { RecordTypes } from '@/lib/domain/records/householdData';
import type { HouseholdRecord } from '@/lib/sync/records';

const RETAINED_MONTH_COUNT = 13;

/** The device keeps item events and finished meals from this instant on. The server keeps all. */
export function getHistoryStartTime(now: number): number {
  return dayjs(now).subtract(RETAINED_MONTH_COUNT, 'month').startOf('day').valueOf();
}

function isFinishedMeal(record: HouseholdRecord): record is RecordTypes['mealPlans'] {
  return 'status' in record && record.status !== 'planned';
}

export function createRetentionFilter(now: number): (record: HouseholdRecord) => boolean {
  const startTime = getHistoryStartTime(now);
  const startDate = getLocalDate(startTime);
  return (record) => {
    if ('occurred_at' in record) return record.occurred_at >= startTime;
    return !isFinishedMeal(record) || record.date >= startDate;
  };
}
