import dayjs from 'dayjs';

import type { ItemEvent } from '@/lib/domain/records/itemEvent';

interface EventDay {
  startsAt: number;
  events: ItemEvent[];
}

/** Groups by local calendar day, with the latest day and the latest event first. */
export function groupEventsByDay(events: Iterable<ItemEvent>): EventDay[] {
  const days: EventDay[] = [];
  for (const event of [...events].sort((left, right) => right.occurred_at - left.occurred_at)) {
    const day = days.at(-1);
    if (day && day.startsAt <= event.occurred_at) day.events.push(event);
    else
      days.push({ startsAt: dayjs(event.occurred_at).startOf('day').valueOf(), events: [event] });
  }
  return days;
}
