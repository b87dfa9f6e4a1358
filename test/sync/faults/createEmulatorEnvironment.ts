import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

import { getAdminFirestore } from '@/dev/adminApp';
import { connectEmulators } from '@/dev/connectEmulators';
import { getPortOffset } from '@/dev/emulatorEnvironment';
import { FIREBASE_OPTIONS, getEmulatorPorts, LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { readHousehold, readRecords, updateHousehold, writeRecords } from '@/dev/seed/households';
import { createFirebaseBackend } from '@/lib/firebase/createFirebaseBackend';
import { initializeFirebase } from '@/lib/firebase/initializeFirebase';
import { createTestHousehold, createTestMember } from '@/test/support/createTestHousehold';
import { createScenarioRecords } from '@/test/sync/faults/createScenarioRecords';

const TICK_MS = 20;

// The SDKs log each denied or conflicting request, and the scenarios cause many.
setLogLevel('silent');
setLiteLogLevel('silent');

/** The emulator fails a write, after applying it, when it notifies a listener that is closing. */
function repeatOnFailure(write: () => Promise<unknown>): Promise<unknown> {
  return write().catch(write);
}

/** The Firebase SDKs and the security rules, on real time. */
export async function createEmulatorEnvironment() {
  const { householdId, owner } = await createTestHousehold();
  // Fewer foods make it likelier that two devices select the same one.
  const predefinedFoods = await readRecords(householdId, 'foodTypes');
  await writeRecords(householdId, {
    foodTypes: predefinedFoods.map((food) => ({ ...food, is_deleted: true })),
  });
  await writeRecords(householdId, createScenarioRecords());
  const member = await createTestMember(householdId);
  const apps = [];

  return {
    owner,
    member,
    tickMs: TICK_MS,
    createBackend() {
      const clients = initializeFirebase({
        options: FIREBASE_OPTIONS,
        appName: randomUUID(),
        authPersistence: inMemoryPersistence,
      });
      connectEmulators(clients, LOOPBACK_HOST, getEmulatorPorts(getPortOffset()));
      apps.push(clients.app);
      return createFirebaseBackend(clients);
    },
    readHousehold: () => readHousehold(householdId),
    readRecords: (name) => readRecords(householdId, name),
    async readReceipts() {
      const receipts = getAdminFirestore().collection(`households/${householdId}/mutationReceipts`);
      return (await receipts.orderBy('version').get()).docs.map((receipt) => ({
        mutationId: receipt.id,
        version: receipt.get('version'),
        authorId: receipt.get('author_id'),
        lostCommandJson: receipt.get('lost_command') ?? null,
      }));
    },
    updateHousehold: (fields) => repeatOnFailure(() => updateHousehold(householdId, fields)),
    removeMember: () =>
      repeatOnFailure(() =>
        getAdminFirestore()
          .doc(`users/${member.id}`)
          .update({ household_id: null, role: null, joined_at: null }),
      ),
    advanceTick: () => sleep(TICK_MS),
    close: () => Promise.all(apps.map(deleteApp)),
  };
}
