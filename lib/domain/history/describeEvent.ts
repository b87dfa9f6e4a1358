import type { Formatter } from '@/lib/domain/createFormatter';
import { getMemberName } from '@/lib/domain/getMemberName';
import type { EventGroup } from '@/lib/domain/history/groupBulkMoves';
import { formatLocation } from '@/lib/domain/locations';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { ItemEvent, ItemEventType } from '@/lib/domain/records/itemEvent';
import type { UserProfile } from '@/lib/domain/records/userProfile';

const EVENT_VERBS: Record<ItemEventType, string> = {
  added: 'added',
  taken_out: 'took out',
  cooked: 'cooked',
  discarded: 'threw away',
  deleted: 'deleted',
  moved: 'moved',
  adjusted: 'changed it to',
};

interface EventContext {
  members: readonly UserProfile[];
  freezers: HouseholdData['freezers'];
  formatter: Formatter;
}

function getEventQuantity({ type, item, destination, quantity_delta }: ItemEvent): number {
  if (type === 'adjusted') return item.quantity;
  return destination?.quantity ?? Math.abs(quantity_delta);
}

export function formatEventAmount(event: ItemEvent, formatter: Formatter): string {
  return formatter.formatQuantity(getEventQuantity(event), event.item.unit);
}

function formatEventSentence(
  { type, author_id, destination }: ItemEvent,
  amount: string,
  { members, freezers }: EventContext,
): string {
  const authorName = getMemberName(members, author_id);
  const sentence = `${authorName} ${EVENT_VERBS[type]} ${amount}`;

  const freezer = destination && freezers.get(destination.freezer_id);
  return freezer
    ? `${sentence} to ${formatLocation(freezer, destination.compartment_id)}`
    : sentence;
}

/** Returns a sentence such as "Anna moved 2 packs to Chest, Top". */
export function describeEvent(event: ItemEvent, context: EventContext): string {
  return formatEventSentence(event, formatEventAmount(event, context.formatter), context);
}

/** Returns a sentence such as "Anna moved them to Chest, Top". */
export function describeBulkMove([event]: EventGroup, context: EventContext): string {
  return formatEventSentence(event, 'them', context);
}

export function canRestoreEvent({ type, quantity_delta, is_undone }: ItemEvent): boolean {
  return !is_undone && quantity_delta < 0 && type !== 'adjusted';
}
