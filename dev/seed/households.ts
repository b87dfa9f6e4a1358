import { getAdminFirestore } from '@/dev/adminApp';
import type { Account } from '@/dev/seed/accounts';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { householdSchema, type Household } from '@/lib/domain/records/household';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordChanges,
  type RecordTypes,
} from '@/lib/domain/records/householdData';
import type { UserProfile } from '@/lib/domain/records/userProfile';

const RECORDS_PER_COMMIT = 400;

function getHouseholdReference(householdId: string) {
  return getAdminFirestore().collection('households').doc(householdId);
}

export async function readHousehold(householdId: string): Promise<Household> {
  const snapshot = await getHouseholdReference(householdId).get();
  return householdSchema.parse(snapshot.data());
}

export async function updateHousehold(
  householdId: string,
  fields: Partial<Household>,
): Promise<void> {
  await getHouseholdReference(householdId).update(fields);
}

export function setTrialAge(householdId: string, dayCount: number): Promise<void> {
  const trialStartedAt = Date.now() - dayCount * MILLISECONDS_PER_DAY;
  return updateHousehold(householdId, { trial_started_at: trialStartedAt });
}

/** Writes the profile that `joinHousehold` would. */
export async function addMember(
  householdId: string,
  { id, email }: Account,
  role: UserProfile['role'] = 'member',
): Promise<void> {
  const profile: UserProfile = {
    id,
    email,
    email_confirmed: true,
    display_name: email.slice(0, email.indexOf('@')),
    household_id: householdId,
    role,
    joined_at: Date.now(),
    created_at: Date.now(),
  };
  await getAdminFirestore().collection('users').doc(id).set(profile);
}

/** Returns the records on the server, without the deleted ones. */
export async function readRecords<Name extends CollectionName>(
  householdId: string,
  collectionName: Name,
): Promise<RecordTypes[Name][]> {
  const collection = getHouseholdReference(householdId).collection(collectionName);
  const snapshot = await collection.where('is_deleted', '==', false).get();
  return snapshot.docs.map((document) => document.data() as RecordTypes[Name]);
}

/** Writes whole records under new sync versions, so that running devices pull them. */
export async function writeRecords(householdId: string, records: RecordChanges): Promise<void> {
  const household = getHouseholdReference(householdId);
  const syncState = household.collection('sync').doc('state');
  const writes = COLLECTION_NAMES.flatMap((name) =>
    (records[name] ?? []).map((record) => ({
      reference: household.collection(name).doc(record.id),
      record,
    })),
  );

  for (let startIndex = 0; startIndex < writes.length; startIndex += RECORDS_PER_COMMIT) {
    const commitWrites = writes.slice(startIndex, startIndex + RECORDS_PER_COMMIT);
    await getAdminFirestore().runTransaction(async (transaction) => {
      const version: number = (await transaction.get(syncState)).get('version') + 1;
      transaction.update(syncState, { version });
      for (const { reference, record } of commitWrites) {
        transaction.set(reference, { ...record, version });
      }
    });
  }
}

/** Like `writeRecords`, except that `records.freezers` replaces the household's freezers. */
export async function seedRecords(householdId: string, records: RecordChanges): Promise<void> {
  if (records.freezers) {
    const freezers = await readRecords(householdId, 'freezers');
    await writeRecords(householdId, {
      freezers: freezers.map((freezer) => ({ ...freezer, is_deleted: true })),
    });
  }
  await writeRecords(householdId, records);
}
