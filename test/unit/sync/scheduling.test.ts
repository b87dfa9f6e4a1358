import { forEachInSlices } from '@/lib/sync/scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('long work yields to the event loop', async () => {
  const events = [];
  let time = 0;
  setTimeout(() => events.push('render'), 0);

  const work = forEachInSlices(['first', 'second'], { getTime: () => time }, (name) => {
    events.push(name);
    time += 100;
  });
  await jest.runAllTimersAsync();
  await work;

  expect(events).toEqual(['first', 'render', 'second']);
});
