import dayjs from 'dayjs';

import type { ItemEvent } from '@/lib/domain/records/itemEvent';
import { calculateItemValue } from '@/lib/domain/value';

const MONTH_COUNT = 12;
const WASTED_FOOD_COUNT = 5;

export interface MonthSummary {
  startsAt: number;
  eatenValue: number;
  discardedValue: number;
}

interface WastedFood {
  foodTypeId: string;
  name: string;
  discardCount: number;
  discardedValue: number;
}

interface HistorySummary {
  /** The oldest first, ending with the current month. */
  months: MonthSummary[];
  wastedFoods: WastedFood[];
  /** Take-outs, cooked items and discards in those months. */
  eventCount: number;
  /** How many of those have no price, and so add no value. */
  unpricedEventCount: number;
}

function createMonths(today: string): MonthSummary[] {
  const currentMonth = dayjs(today).startOf('month');
  return Array.from({ length: MONTH_COUNT }, (_, index) => ({
    startsAt: currentMonth.subtract(MONTH_COUNT - 1 - index, 'month').valueOf(),
    eatenValue: 0,
    discardedValue: 0,
  }));
}

function compareWaste(left: WastedFood, right: WastedFood): number {
  return right.discardCount - left.discardCount || right.discardedValue - left.discardedValue;
}

/** An undone event does not count, and neither does a deletion, which corrects a mistake. */
export function summarizeHistory(events: Iterable<ItemEvent>, today: string): HistorySummary {
  const months = createMonths(today);
  const wastedFoods = new Map<string, WastedFood>();
  let eventCount = 0;
  let unpricedEventCount = 0;

  for (const { type, item, food_name, quantity_delta, occurred_at, is_undone } of events) {
    const isEaten = type === 'taken_out' || type === 'cooked';
    if (is_undone || !(isEaten || type === 'discarded')) continue;
    const month = months.findLast(({ startsAt }) => startsAt <= occurred_at);
    if (!month) continue;

    const value = calculateItemValue({ quantity: -quantity_delta, unit_price: item.unit_price });
    eventCount += 1;
    if (value === null) unpricedEventCount += 1;
    month[isEaten ? 'eatenValue' : 'discardedValue'] += value ?? 0;
    if (isEaten) continue;

    const earlierWaste = wastedFoods.get(item.food_type_id);
    wastedFoods.set(item.food_type_id, {
      foodTypeId: item.food_type_id,
      name: food_name,
      discardCount: (earlierWaste?.discardCount ?? 0) + 1,
      discardedValue: (earlierWaste?.discardedValue ?? 0) + (value ?? 0),
    });
  }

  const mostWastedFoods = [...wastedFoods.values()].sort(compareWaste).slice(0, WASTED_FOOD_COUNT);
  return { months, wastedFoods: mostWastedFoods, eventCount, unpricedEventCount };
}
