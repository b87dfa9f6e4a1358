import { calculateDaysLeft, type ExpiryStatus, getExpiryStatus } from '@/lib/domain/expiry';
import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import type { FoodCategory } from '@/lib/domain/records/foodType';
import { createSearchMatcher, createSearchText } from '@/lib/domain/search';

interface EntryFilter {
  query: string;
  category: FoodCategory | null;
}

// An entry is immutable, so a keystroke normalizes no text that an earlier one has seen.
const searchTexts = new WeakMap<InventoryEntry, string>();

function getSearchText(entry: InventoryEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    const { item, foodType } = entry;
    const texts = [foodType.name, ...foodType.aliases, item.label ?? '', item.note ?? ''];
    searchText = createSearchText(texts.join('\n'));
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** `query` is matched against the food's name and aliases, and the item's label and note. */
export function filterEntries(
  entries: readonly InventoryEntry[],
  { query, category }: EntryFilter,
): readonly InventoryEntry[] {
  const categoryEntries =
    category === null ? entries : entries.filter(({ foodType }) => foodType.category === category);
  if (query === '') return categoryEntries;

  const isMatch = createSearchMatcher(query);
  return categoryEntries.filter((entry) => isMatch(getSearchText(entry)));
}

export function groupEntriesByStatus(entries: readonly InventoryEntry[], today: string) {
  const groups: Record<ExpiryStatus, InventoryEntry[]> = { fresh: [], expiring: [], expired: [] };
  for (const entry of entries) {
    groups[getExpiryStatus(calculateDaysLeft(entry.bestBefore, today))].push(entry);
  }
  return groups;
}

export function countEntriesByCategory(entries: readonly InventoryEntry[]) {
  const counts = new Map<FoodCategory, number>();
  for (const { foodType } of entries) {
    counts.set(foodType.category, (counts.get(foodType.category) ?? 0) + 1);
  }
  return counts;
}
