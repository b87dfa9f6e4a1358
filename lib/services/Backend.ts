import type { CallableInput, CallableName, CallableOutput } from '@/lib/domain/callables';
import type { Household, HouseholdFields } from '@/lib/domain/records/household';
import type { CollectionName, RecordChanges } from '@/lib/domain/records/householdData';
import type { UserProfile } from '@/lib/domain/records/userProfile';
import type { Unsubscribe } from '@/lib/services/Services';

export interface AuthUser {
  id: string;
  email: string;
  isEmailConfirmed: boolean;
}

export interface AuthBackend {
  /** Is only meaningful after `onUserChange` has reported for the first time. */
  getCurrentUser(): AuthUser | null;
  /** Reports once the stored sign-in is restored, then on every sign-in and sign-out. */
  onUserChange(listener: () => void): Unsubscribe;
  register(email: string, password: string): Promise<AuthUser>;
  signIn(email: string, password: string): Promise<AuthUser>;
  reauthenticate(password: string): Promise<void>;
  signOut(): Promise<void>;
  sendConfirmationEmail(): Promise<void>;
  sendPasswordResetEmail(email: string): Promise<void>;
  /** Reloads the user and, if their address is confirmed, the token that says so. */
  reloadUser(): Promise<AuthUser>;
  /** Resolves with the server's time, which the device clock cannot affect. */
  refreshToken(): Promise<{ serverTime: number }>;
}

export type RecordQuery =
  /** Every document with a later version, the deleted ones included. */
  | { type: 'changes'; afterVersion: number }
  /** At least the live documents, except history from before `historyStartTime`. */
  | { type: 'snapshot'; historyStartTime: number };

/** `data` is not validated, so that one bad document cannot fail a whole query. */
export interface RawDocument {
  id: string;
  data: unknown;
}

export interface MutationReceipt {
  version: number;
  /** The JSON of the part of the command that lost a conflict, or null. */
  lostCommandJson: string | null;
}

export interface Commit {
  mutationId: string;
  authorId: string;
  /** The version that the commit creates. The household must be at the one before it. */
  version: number;
  changes: RecordChanges;
  householdFields: Partial<HouseholdFields> | null;
  lostCommandJson: string | null;
}

export interface HouseholdBackend {
  readHousehold(): Promise<Household>;
  readMembers(): Promise<UserProfile[]>;
  readVersion(): Promise<number>;
  readRecords(name: CollectionName, query: RecordQuery): Promise<RawDocument[]>;
  readReceipt(mutationId: string): Promise<MutationReceipt | null>;
  /** A lost race rejects with `versionConflict` or with `permissionDenied`. */
  writeCommit(commit: Commit): Promise<void>;
  /** Reports null when the server has ended the listener, as it does for a removed member. */
  onHouseholdChange(listener: (household: Household | null) => void): Unsubscribe;
  onMembersChange(listener: (members: UserProfile[]) => void): Unsubscribe;
  onVersionChange(listener: (version: number) => void): Unsubscribe;
}

/**
 * The server. Every request settles within a timeout and rejects only with a `BackendError`.
 * Listeners report what the server has sent, never a cached guess, and outlive failures.
 */
export interface Backend {
  auth: AuthBackend;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
  /** Resolves with null until the user first creates or joins a household. */
  readProfile(userId: string): Promise<UserProfile | null>;
  onProfileChange(userId: string, listener: (profile: UserProfile | null) => void): Unsubscribe;
  updateDisplayName(userId: string, displayName: string): Promise<void>;
  getHouseholdBackend(householdId: string): HouseholdBackend;
  /** Reconnects the listeners now, without waiting out their backoff. */
  reconnectListeners(): Promise<void>;
}
