import { createFakeServer } from '@/test/fakes/createFakeServer';
import { createScenarioRecords } from '@/test/sync/faults/createScenarioRecords';

const START_TIME = Date.parse('2027-01-10T12:00:00Z');
const TICK_MS = 100;

/** The fake server on virtual time, so that a seed always gives the same interleaving. */
export async function createFakeEnvironment() {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
  });
  const server = createFakeServer();
  const owner = server.createAccount('anna');
  const member = server.createAccount('erik');
  const householdId = server.createHousehold(owner.id, 'Home', createScenarioRecords());
  server.setMembership(member.id, householdId);

  return {
    owner,
    member,
    tickMs: TICK_MS,
    createBackend: server.createBackend,
    readHousehold: async () => ({ ...server.getHousehold(householdId).document }),
    readRecords: async (name) => server.listRecords(householdId, name),
    readReceipts: async () =>
      [...server.getHousehold(householdId).receipts].map(([mutationId, receipt]) => ({
        mutationId,
        ...receipt,
      })),
    updateHousehold: async (fields) => server.updateHousehold(householdId, fields),
    removeMember: async () => server.setMembership(member.id, null),
    async advanceTick() {
      jest.advanceTimersByTime(TICK_MS);
      await new Promise(setImmediate);
    },
    async close() {
      jest.clearAllTimers();
      jest.useRealTimers();
    },
  };
}
