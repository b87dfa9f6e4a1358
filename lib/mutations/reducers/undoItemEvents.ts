import type { CommandArguments } from '@/lib/mutations/commands';
import type { Draft } from '@/lib/mutations/Draft';
import { undoItemEvent } from '@/lib/mutations/steps/undoItemEvent';

export function undoItemEvents(
  draft: Draft,
  { event_ids }: CommandArguments['undoItemEvents'],
): void {
  for (const eventId of event_ids) {
    // There is no event when the original mutation was rejected or left this item out.
    const event = draft.findRecord('itemEvents', eventId);
    if (event) undoItemEvent(draft, event);
  }
}
