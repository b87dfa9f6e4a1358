import * as realtime from 'firebase/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  type QueryConstraint,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { getLocalDate } from '@/lib/domain/dates';
import { householdSchema } from '@/lib/domain/records/household';
import { COLLECTION_NAMES, type CollectionName } from '@/lib/domain/records/householdData';
import { type UserProfile, userProfileSchema } from '@/lib/domain/records/userProfile';
import type { FirebaseClients } from '@/lib/firebase/initializeFirebase';
import { listenToDocument, listenToQuery } from '@/lib/firebase/listeners';
import { sendRequest } from '@/lib/firebase/sendRequest';
import type { Commit, HouseholdBackend, RecordQuery } from '@/lib/services/Backend';
import { BackendError } from '@/lib/services/BackendError';

/** One query can return a whole collection over a slow connection. */
const QUERY_TIMEOUT_MS = 120_000;
const COMMIT_TIMEOUT_MS = 30_000;

const syncStateSchema = z.object({ version: z.int() });
const receiptSchema = z.object({ version: z.int(), lost_command: z.string().optional() });

/** Each constraint is a query of its own, so that none needs a composite index. */
function listConstraints(name: CollectionName, recordQuery: RecordQuery): QueryConstraint[] {
  if (recordQuery.type === 'changes') return [where('version', '>', recordQuery.afterVersion)];

  const { historyStartTime } = recordQuery;
  switch (name) {
    case 'itemEvents':
      return [where('occurred_at', '>=', historyStartTime)];
    case 'mealPlans':
      return [
        where('date', '>=', getLocalDate(historyStartTime)),
        where('status', '==', 'planned'),
      ];
    default:
      return [where('is_deleted', '==', false)];
  }
}

function parseMembers(documents: unknown[]): UserProfile[] {
  return documents.flatMap((data) => userProfileSchema.safeParse(data).data ?? []);
}

export function createHouseholdBackend(
  { firestore, liteFirestore }: FirebaseClients,
  householdId: string,
): HouseholdBackend {
  const householdReference = doc(liteFirestore, 'households', householdId);
  const syncReference = doc(householdReference, 'sync', 'state');
  const getReceiptReference = (id: string) => doc(householdReference, 'mutationReceipts', id);

  async function writeDocuments(transaction: Transaction, commit: Commit): Promise<void> {
    const { version, lostCommandJson } = commit;
    const syncState = syncStateSchema.parse((await transaction.get(syncReference)).data());
    if (syncState.version !== version - 1) throw new BackendError('versionConflict');

    transaction.update(syncReference, { version });
    transaction.set(getReceiptReference(commit.mutationId), {
      version,
      author_id: commit.authorId,
      ...(lostCommandJson !== null && { lost_command: lostCommandJson }),
    });
    if (commit.householdFields) transaction.update(householdReference, commit.householdFields);
    for (const name of COLLECTION_NAMES) {
      for (const record of commit.changes[name] ?? []) {
        // Merging keeps the fields that a later release has added to the document.
        transaction.set(doc(householdReference, name, record.id), record, { merge: true });
      }
    }
  }

  return {
    readHousehold: () =>
      sendRequest(async () => householdSchema.parse((await getDoc(householdReference)).data())),
    readMembers: () =>
      sendRequest(async () => {
        const users = collection(liteFirestore, 'users');
        const { docs } = await getDocs(query(users, where('household_id', '==', householdId)));
        return parseMembers(docs.map((entry) => entry.data()));
      }),
    readVersion: () =>
      sendRequest(async () => syncStateSchema.parse((await getDoc(syncReference)).data()).version),
    readRecords: (name, recordQuery) =>
      sendRequest(async () => {
        const snapshots = await Promise.all(
          listConstraints(name, recordQuery).map((constraint) =>
            getDocs(query(collection(householdReference, name), constraint)),
          ),
        );
        return snapshots.flatMap(({ docs }) =>
          docs.map((entry) => ({ id: entry.id, data: entry.data() })),
        );
      }, QUERY_TIMEOUT_MS),
    readReceipt: (mutationId) =>
      sendRequest(async () => {
        const snapshot = await getDoc(getReceiptReference(mutationId));
        if (!snapshot.exists()) return null;
        const receipt = receiptSchema.parse(snapshot.data());
        return { version: receipt.version, lostCommandJson: receipt.lost_command ?? null };
      }),
    writeCommit: (commit) =>
      sendRequest(
        // The SDK's own retry never settles when a token refresh fails during it.
        () =>
          runTransaction(liteFirestore, (transaction) => writeDocuments(transaction, commit), {
            maxAttempts: 1,
          }),
        COMMIT_TIMEOUT_MS,
      ),
    onHouseholdChange: (listener) =>
      listenToDocument(
        realtime.doc(firestore, householdReference.path),
        householdSchema,
        listener,
        () => listener(null),
      ),
    onMembersChange: (listener) =>
      listenToQuery(
        realtime.query(
          realtime.collection(firestore, 'users'),
          realtime.where('household_id', '==', householdId),
        ),
        (documents) => listener(parseMembers(documents)),
      ),
    onVersionChange: (listener) =>
      listenToDocument(realtime.doc(firestore, syncReference.path), syncStateSchema, (syncState) =>
        listener(syncState.version),
      ),
  };
}
