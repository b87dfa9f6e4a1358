import {
  callFunctionAs,
  createAccount,
  createUniqueEmail,
  type Account,
} from '@/dev/seed/accounts';
import { addMember, seedRecords, setTrialAge } from '@/dev/seed/households';
import type { RecordChanges } from '@/lib/domain/records/householdData';
import { buildFreezer } from '@/test/support/builders';

export interface TestHouseholdOptions {
  /** Written over the predefined foods. `freezers` defaults to the one that `buildItem` uses. */
  records?: RecordChanges;
  trialAgeDays?: number;
}

/** Creates a confirmed owner, "anna", and the household "Home" through its callable. */
export async function createTestHousehold({ records, trialAgeDays }: TestHouseholdOptions = {}) {
  const owner = await createAccount();
  const { householdId } = await callFunctionAs(owner, 'createHousehold', { name: 'Home' });
  await seedRecords(householdId, { freezers: [buildFreezer()], ...records });
  if (trialAgeDays !== undefined) await setTrialAge(householdId, trialAgeDays);
  return { householdId, owner };
}

export async function createTestMember(householdId: string, name = 'erik'): Promise<Account> {
  const member = await createAccount({ email: createUniqueEmail(name) });
  await addMember(householdId, member);
  return member;
}
