import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';

import type { PurchaseProof } from '@/lib/domain/callables';
import type { Household } from '@/lib/domain/records/household';
import type { UserProfile } from '@/lib/domain/records/userProfile';

/** `purchases/{id}`. docs/subscriptions.md describes each field. */
export interface StoredPurchase {
  proof: PurchaseProof;
  household_id: string;
  buyer_id: string | null;
  expires_at: number;
  will_renew: boolean;
  access_ends_at: number;
  recheck_at: number | null;
}

export type RateLimitedAction = 'failed_joins' | 'subscription_checks' | 'crash_reports';

/** `rateLimits/{uid}`: the times of each action's recent attempts. */
type RateLimitRecord = Partial<Record<RateLimitedAction, number[]>>;

interface ServerCollections {
  users: UserProfile;
  households: Household & { revision?: number };
  purchases: StoredPurchase;
  replacedPurchases: { replaced_at: number };
  rateLimits: RateLimitRecord;
  householdDeletions: { requested_by: string };
}

type TypedCollection<Data extends DocumentData> = CollectionReference<Data, Data>;
type TypedDocument<Data extends DocumentData> = DocumentReference<Data, Data>;

/** The cast is safe because only the server creates the documents of these collections. */
export function getCollection<Name extends keyof ServerCollections>(name: Name) {
  return getFirestore().collection(name) as TypedCollection<ServerCollections[Name]>;
}

export function getReference<Name extends keyof ServerCollections>(
  name: Name,
  id: string,
): TypedDocument<ServerCollections[Name]> {
  // doc() reads a slash as a path separator, and some ids come from callable input.
  return getCollection(name).doc(id.replaceAll('/', '%2F'));
}

export function queryHouseholdPurchases(householdId: string) {
  return getCollection('purchases').where('household_id', '==', householdId).get();
}
