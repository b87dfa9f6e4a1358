import type { StoreApi } from 'zustand/vanilla';

import type { HouseholdClient } from '@/lib/sync/HouseholdClient';

interface SessionUser {
  id: string;
  email: string;
}

export type SessionState =
  /** The stored session is being read. This never waits for the network. */
  | { status: 'starting' }
  /** `hasExpired`: the server ended the sign-in. Unsynced edits are kept for the next one. */
  | { status: 'signedOut'; hasExpired?: boolean }
  /** `emailSentAt` is when this device last sent the confirmation e-mail. */
  | { status: 'unconfirmed'; user: SessionUser; emailSentAt: number | null }
  /** It is not yet known whether the user has a household. */
  | { status: 'loadingProfile'; user: SessionUser; hasFailed: boolean }
  | { status: 'noHousehold'; user: SessionUser; wasRemoved: boolean }
  | { status: 'inHousehold'; user: SessionUser; householdClient: HouseholdClient };

/**
 * The signed-in user and their household. An action resolves once the state shows its result, and
 * rejects with a `BackendError` without changing anything on the device.
 */
export interface Session {
  store: StoreApi<SessionState>;
  /** Resolves once the stored session is in the store. A second call changes nothing. */
  start(): Promise<void>;
  stop(): Promise<void>;
  register(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  sendConfirmationEmail(): Promise<void>;
  sendPasswordResetEmail(email: string): Promise<void>;
  /** Reloads the user and their profile, to leave `unconfirmed` or `loadingProfile`. */
  refreshUser(): Promise<void>;
  createHousehold(name: string): Promise<void>;
  joinHousehold(code: string): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  /** These three clear the local copy, the queue and all notifications. */
  leaveHousehold(): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}
