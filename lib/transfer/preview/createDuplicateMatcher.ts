import type { Item, ItemFields } from '@/lib/domain/records/item';

/** Which values came from the list. A default says nothing about the item, so it is not compared. */
interface ComparedFields {
  hasFrozenDate: boolean;
  hasFreezer: boolean;
}

function createItemKey(item: ItemFields, { hasFrozenDate, hasFreezer }: ComparedFields): string {
  const frozenOn = hasFrozenDate ? item.frozen_on : '';
  const freezerId = hasFreezer ? item.freezer_id : '';
  return `${item.food_type_id}|${item.quantity}|${item.unit}|${frozenOn}|${freezerId}|${item.label ?? ''}`;
}

function indexItemIds(items: Iterable<Item>, comparedFields: ComparedFields) {
  const idsByKey = new Map<string, string[]>();
  for (const item of items) {
    const key = createItemKey(item, comparedFields);
    const ids = idsByKey.get(key) ?? [];
    ids.push(item.id);
    idsByKey.set(key, ids);
  }
  return idsByKey;
}

/** Each stored item matches one row at most, so a list with one more equal row still adds it. */
export function createDuplicateMatcher(items: ReadonlyMap<string, Item>) {
  const indexes = new Map<string, Map<string, string[]>>();
  const matchedIds = new Set<string>();

  return function matchDuplicate(fields: ItemFields, comparedFields: ComparedFields): boolean {
    const indexKey = `${comparedFields.hasFrozenDate}|${comparedFields.hasFreezer}`;
    const index = indexes.get(indexKey) ?? indexItemIds(items.values(), comparedFields);
    indexes.set(indexKey, index);

    const candidateIds = index.get(createItemKey(fields, comparedFields)) ?? [];
    let id = candidateIds.pop();
    while (id !== undefined && matchedIds.has(id)) id = candidateIds.pop();
    if (id !== undefined) matchedIds.add(id);
    return id !== undefined;
  };
}
