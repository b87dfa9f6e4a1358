import { groupEventsByDay } from '@/lib/domain/history/groupEventsByDay';
import { buildItemEvent } from '@/test/support/builders';

test('splits at local midnight, with the latest first', () => {
  const midnight = new Date(2027, 0, 10).getTime();
  const events = [-1, 0, 1].map((offset) =>
    buildItemEvent({ id: `${offset}`, occurred_at: midnight + offset }),
  );

  const idsByDay = groupEventsByDay(events).map((day) => day.events.map(({ id }) => id));

  expect(idsByDay).toEqual([['1', '0'], ['-1']]);
});
