import { randomUUID } from 'node:crypto';

import { getAdminFirestore } from '@/dev/adminApp';
import { createAccount, createUniqueEmail, type Account } from '@/dev/seed/accounts';
import { addMember, writeRecords } from '@/dev/seed/households';
import { createInitialRecords } from '@/functions/src/households/createInitialRecords';
import type { RecordChanges } from '@/lib/domain/records/householdData';
import { buildFreezer, buildHousehold } from '@/test/support/builders';

export interface TestHouseholdOptions {
  /** `foodTypes` are written over the sample foods. `freezers` defaults to that of `buildItem`. */
  records?: RecordChanges;
  trialAgeDays?: number;
}

// Writing and pulling every predefined food would take most of each test's time.
const SAMPLE_FOOD_KEYS = `apple-pie bacon blueberries bread chicken-breast chicken-curry
  chicken-thighs green-peas ice-cream lasagne leftovers meatballs minced-beef minced-elk
  minced-turkey prawns salmon-fillet soup`.split(/\s+/);

const SAMPLE_FOOD_TYPES = createInitialRecords('owner', 1000).foodTypes.filter(({ key }) =>
  SAMPLE_FOOD_KEYS.includes(key),
);

/** Creates a confirmed owner, "anna", and the household "Home" with some predefined foods. */
export async function createTestHousehold({
  records = {},
  trialAgeDays = 0,
}: TestHouseholdOptions = {}) {
  const owner = await createAccount();
  const householdId = randomUUID();
  const reference = getAdminFirestore().collection('households').doc(householdId);
  const inviteCode = householdId.slice(0, 8).toUpperCase();
  await reference.set(buildHousehold({ id: householdId, invite_code: inviteCode, trialAgeDays }));
  await reference.collection('sync').doc('state').set({ version: 1 });
  await addMember(householdId, owner, 'owner');
  await writeRecords(householdId, {
    freezers: [buildFreezer()],
    ...records,
    foodTypes: [...SAMPLE_FOOD_TYPES, ...(records.foodTypes ?? [])],
  });
  return { householdId, owner };
}

export async function createTestMember(householdId: string, name = 'erik'): Promise<Account> {
  const member = await createAccount({ email: createUniqueEmail(name) });
  await addMember(householdId, member);
  return member;
}
