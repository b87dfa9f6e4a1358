import { addMonths, getLocalDate, MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { buildItemEvent, buildMealPlan } from '@/test/support/builders';
import { buildTakeOutCommand } from '@/test/sync/support/commands';
import {
  createFakeHousehold,
  getItem,
  restartOffline,
} from '@/test/sync/support/createFakeHousehold';
import { createLargeRecords } from '@/test/sync/support/createLargeRecords';

const MEGABYTE = 1024 * 1024;

const countBytes = (texts) => Buffer.byteLength([...texts].join(''));
const getPastDate = (monthCount) => addMonths(getLocalDate(Date.now()), -monthCount);

describe('opening', () => {
  test('shows the items before it reads the history', async () => {
    const { owner } = await createFakeHousehold({
      itemEvents: [buildItemEvent({ occurred_at: Date.now() })],
    });
    await owner.restart();
    const shownCounts = [];
    owner.getClient().store.subscribe(({ isLoaded, isHistoryLoaded, data }) => {
      if (isLoaded) shownCounts.push([data.items.size, data.itemEvents.size, isHistoryLoaded]);
    });

    await owner.synchronize();

    expect(shownCounts).toEqual([
      [1, 0, false],
      [1, 1, true],
    ]);
  });

  test.each(['copy/index', 'copy/1'])(
    'reloads from the server and keeps the queue when %s is corrupt',
    async (name) => {
      const { owner, getServerItem } = await createFakeHousehold();
      owner.setOnline(false);
      await owner.enqueueCommands(buildTakeOutCommand());
      await owner.kill();
      owner.storage.entries.set(owner.storage.listKeys(name)[0], '{"format":1,"value":[]}');

      owner.setOnline(true);
      await owner.start();
      await owner.synchronize();

      expect([getItem(owner).quantity, getServerItem().quantity]).toEqual([4, 4]);
      expect(owner.crashReporter.errors).toHaveLength(1);
    },
  );

  test('is not loaded without a copy or a connection', async () => {
    const { owner } = await createFakeHousehold();
    await owner.storage.multiRemove(owner.storage.listKeys('/copy/'));

    await restartOffline(owner);

    expect(owner.getState()).toMatchObject({ isLoaded: false, isOffline: true });
  });
});

describe('history', () => {
  test('keeps the events of the last 13 months', async () => {
    const itemEvents = [12, 13].map((monthCount) =>
      buildItemEvent({
        id: `${monthCount}`,
        occurred_at: Date.parse(getPastDate(monthCount)) + MILLISECONDS_PER_DAY,
      }),
    );
    const { owner } = await createFakeHousehold({ itemEvents });

    owner.clock.offsetMs = 7 * MILLISECONDS_PER_DAY;
    await restartOffline(owner);

    expect([...owner.getState().data.itemEvents.keys()]).toEqual(['12']);
  });

  test('drops an older meal only if it is finished', async () => {
    const mealPlans = ['planned', 'cooked', 'cancelled'].map((status) =>
      buildMealPlan({ id: status, status, date: getPastDate(14) }),
    );
    const { owner } = await createFakeHousehold({ mealPlans });

    await restartOffline(owner);

    expect([...owner.getState().data.mealPlans.keys()]).toEqual(['planned']);
  });
});

describe('at the limits', () => {
  const records = createLargeRecords();

  test('takes less than 4 MB of storage', async () => {
    const { owner } = await createFakeHousehold(records);

    expect(countBytes([...owner.storage.entries].flat())).toBeLessThan(4 * MEGABYTE);
  });

  test("stores no value near Android's limit of 2 MB", async () => {
    const { owner } = await createFakeHousehold(records);

    const byteCounts = [...owner.storage.entries.values()].map((value) => countBytes([value]));

    expect(Math.max(...byteCounts)).toBeLessThan(0.1 * MEGABYTE);
  });

  test('removes a corrupt copy before it stores the new one', async () => {
    const { owner } = await createFakeHousehold(records);
    const { entries } = owner.storage;
    const keyCount = entries.size;
    entries.set(owner.storage.listKeys('copy/index')[0], '{');
    const keyCounts = [];
    jest.spyOn(owner.storage, 'setItem').mockImplementation(async (key, value) => {
      keyCounts.push(entries.set(key, value).size);
    });

    await owner.restart();
    await owner.synchronize();

    expect(Math.max(...keyCounts)).toBe(keyCount);
  });

  test('rewrites little for a take-out', async () => {
    const { owner } = await createFakeHousehold(records);
    owner.storage.writtenValues.length = 0;

    await owner.enqueueCommands(buildTakeOutCommand(1, records.items[1].id));
    await owner.synchronize();

    expect(countBytes(owner.storage.writtenValues)).toBeLessThan(0.05 * MEGABYTE);
  });

  test('leaves no unused key behind', async () => {
    const { owner } = await createFakeHousehold();
    await owner.enqueueCommands(buildTakeOutCommand());
    await owner.synchronize();
    const keyCount = owner.storage.entries.size;

    await owner.enqueueCommands(buildTakeOutCommand(), buildTakeOutCommand());
    await owner.synchronize();

    expect(owner.storage.entries.size).toBe(keyCount);
  });
});
