import { createFakeServer } from '@/test/fakes/createFakeServer';
import format1Entries from '@/test/sync/fixtures/format1.json';
import { getItem, startDevice } from '@/test/sync/support/createFakeHousehold';

// A released format must open in every later release: add a fixture for a new one, and edit none.
const FIXTURE_TIME = Date.parse('2027-01-10T04:00:00Z');
const PENDING_MUTATION_COUNT = 29;

async function openOffline(entries: [string, string][]) {
  const server = createFakeServer();
  const { email, password } = server.createAccount('anna');
  const device = await startDevice(server);
  await device.kill();
  await device.backend.auth.signIn(email, password);
  device.storage.restoreEntries(new Map(entries));
  device.clock.offsetMs = FIXTURE_TIME - Date.now();
  device.setOnline(false);
  await device.start();
  await device.synchronize();
  return device;
}

describe('format 1', () => {
  const entries = Object.entries(format1Entries);

  test('opens the session and every collection of the copy', async () => {
    const device = await openOffline(entries.filter(([key]) => !key.includes('/queue/')));

    const { data, household } = device.getState();
    expect(household.name).toBe('Home');
    expect(getItem(device)).toMatchObject({ quantity: 4, unit: 'pack', note: 'Theirs' });
    expect(Object.values(data).map((records) => records.size)).toEqual([2, 3, 2, 2, 1, 1]);
  });

  test('opens a queue with every type of command and a failed edit', async () => {
    const device = await openOffline(entries);

    const { pendingMutations, failedEdits } = device.getState();
    expect(new Set(pendingMutations.map(({ type }) => type)).size).toBe(PENDING_MUTATION_COUNT);
    expect(failedEdits).toMatchObject([{ rejection: 'conflict', mutation: { type: 'editItem' } }]);
    expect(device.crashReporter.errors).toEqual([]);
  });
});
