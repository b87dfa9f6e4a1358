import type { ItemEvent } from '@/lib/domain/records/itemEvent';

const MIN_BULK_MOVE_SIZE = 3;
/** A large move is queued as several mutations, whose times differ slightly. */
const MAX_INTERVAL_MS = 60_000;

export type EventGroup = [ItemEvent, ...ItemEvent[]];

function isSameMove(first: ItemEvent, second: ItemEvent): boolean {
  return (
    first.destination !== null &&
    first.destination.freezer_id === second.destination?.freezer_id &&
    first.destination.compartment_id === second.destination.compartment_id &&
    first.author_id === second.author_id &&
    first.is_undone === second.is_undone &&
    Math.abs(first.occurred_at - second.occurred_at) <= MAX_INTERVAL_MS
  );
}

/** Joins one member's consecutive moves to one location. Any other event is a group of its own. */
export function groupBulkMoves(events: readonly ItemEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const group = groups.at(-1);
    if (group && isSameMove(group[0], event)) group.push(event);
    else groups.push([event]);
  }
  return groups.flatMap((group) =>
    group.length >= MIN_BULK_MOVE_SIZE ? [group] : group.map((event): EventGroup => [event]),
  );
}
