import { z } from 'zod';

import type { Formatter } from '@/lib/domain/createFormatter';
import { evaluateStockRules, type StockLevel } from '@/lib/domain/evaluateStockRules';
import { formatNameList } from '@/lib/domain/formatNameList';
import type { ReminderContent } from '@/lib/services/ReminderScheduler';
import type { Services } from '@/lib/services/Services';
import type { HouseholdClient } from '@/lib/sync/HouseholdClient';
import { parseValue, serializeValue } from '@/lib/sync/storage/storedValue';

/** Whether each rule, by id, was below its minimum when this device last evaluated it. */
const stockStatusesSchema = z.record(z.string(), z.boolean());

/**
 * Stores the status of every rule and returns those that have fallen below since the last call.
 * The first call on a device only stores. Storing precedes the alert, so a restart repeats none.
 */
export async function recordStockTransitions(
  { storage }: Pick<Services, 'storage'>,
  householdClient: Pick<HouseholdClient, 'store' | 'getStorageKey'>,
): Promise<StockLevel[]> {
  const { data, profile } = householdClient.store.getState();
  const levels = evaluateStockRules(data);
  const storageKey = householdClient.getStorageKey('stock-statuses');
  const previousText = await storage.getItem(storageKey);
  const text = serializeValue(
    Object.fromEntries(levels.map(({ rule, shortfall }) => [rule.id, shortfall > 0])),
  );
  if (text === previousText) return [];

  await storage.setItem(storageKey, text);
  if (previousText === null) return [];

  const previousStatuses = parseValue(storageKey, previousText, stockStatusesSchema);
  return levels.filter(({ rule, shortfall }) => {
    // A new rule that starts below its minimum alerts every member except `updated_by`.
    const wasKnownBelow = previousStatuses[rule.id] ?? rule.updated_by === profile.id;
    return shortfall > 0 && !wasKnownBelow;
  });
}

/** Rules that fall below together share one alert. Returns null when there are none. */
export function createStockAlert(
  levels: readonly StockLevel[],
  { formatQuantity, formatCount }: Formatter,
): ReminderContent | null {
  const [firstLevel] = levels;
  if (!firstLevel) return null;

  const target = { kind: 'stockAlert', url: '/stock?view=shopping' } as const;
  const names = [...new Set(levels.map(({ foodType }) => foodType.name))];
  if (levels.length > 1) {
    const title = `${formatCount(names.length, 'food')} running low`;
    return { ...target, title, body: `On the shopping list: ${formatNameList(names)}.` };
  }

  const { foodType, rule, totalQuantity, shortfall } = firstLevel;
  const remainder = totalQuantity > 0 ? formatQuantity(totalQuantity, rule.unit) : 'None';
  return {
    ...target,
    title: `Running low: ${foodType.name}`,
    body: `${remainder} left. Buy ${formatQuantity(shortfall, rule.unit)} to reach your minimum.`,
  };
}
