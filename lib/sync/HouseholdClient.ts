import type { StoreApi } from 'zustand/vanilla';

import type { Household } from '@/lib/domain/records/household';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { UserProfile } from '@/lib/domain/records/userProfile';
import type { Command, FailedEdit, Mutation } from '@/lib/mutations/commands';
import type { Rejection } from '@/lib/mutations/rejections';

/** A field keeps its identity until its content changes, and so does each map and record. */
export interface HouseholdState {
  /** False until the local copy is read or, without one, the first pull is complete. */
  isLoaded: boolean;
  /** At start-up, `data.itemEvents` is read after the other records have been published. */
  isHistoryLoaded: boolean;
  /** The confirmed records with the pending mutations replayed over them. */
  data: HouseholdData;
  /** Includes a pending change of name or currency. */
  household: Household;
  profile: UserProfile;
  /** In the order of joining, including this user. */
  members: readonly UserProfile[];
  /** True when there is no network, or when the last request did not reach the server. */
  isOffline: boolean;
  /** True when the server refuses writes because the trial or the subscription has ended. */
  isQueuePaused: boolean;
  hasStorageFailure: boolean;
  pendingMutations: readonly Mutation[];
  /** The ids of the records that pending mutations change. */
  pendingRecordIds: ReadonlySet<string>;
  failedEdits: readonly FailedEdit[];
}

export type EnqueueResult =
  { status: 'saved'; mutations: Mutation[] } | { status: 'rejected'; rejection: Rejection };

/** One user's connection to one household: the view, the queue and the sync loop. */
export interface HouseholdClient {
  store: StoreApi<HouseholdState>;
  /**
   * Saves all of the commands or none, also across a restart. Resolves once they are persisted and
   * in the view, without waiting for the network. A storage failure is the rejection `storageFailed`.
   */
  enqueueCommands(commands: Command[]): Promise<EnqueueResult>;
  /** Wakes the sync loop. Resolves when it is idle or an attempt has failed, and never rejects. */
  synchronize(): Promise<void>;
  retryFailedEdit(mutationId: string): Promise<EnqueueResult>;
  discardFailedEdit(mutationId: string): Promise<void>;
  /**
   * Runs tasks one at a time. A task is skipped once the client has stopped, and the household's
   * data is cleared only after the running one. A task must not wait for the session.
   */
  runExclusive(task: () => Promise<void>): Promise<void>;
  /** Returns a storage key that is removed together with this household's local copy. */
  getStorageKey(name: string): string;
}
