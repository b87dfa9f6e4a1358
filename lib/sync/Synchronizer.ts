import { getEntitlement } from '@/lib/domain/getEntitlement';
import type { Household } from '@/lib/domain/records/household';
import type { RecordChanges } from '@/lib/domain/records/householdData';
import { applyMutation } from '@/lib/mutations/applyMutation';
import {
  commandSchema,
  type FailedEdit,
  type Mutation,
  requiresOwner,
} from '@/lib/mutations/commands';
import type { Rejection } from '@/lib/mutations/rejections';
import type { Commit, HouseholdBackend } from '@/lib/services/Backend';
import { getErrorReason } from '@/lib/services/BackendError';
import type { Services } from '@/lib/services/Services';
import type { Membership } from '@/lib/sync/Membership';
import { pullChanges } from '@/lib/sync/pullChanges';
import { ReceiptTracker } from '@/lib/sync/ReceiptTracker';
import { listUpdates } from '@/lib/sync/records';
import type { Replica } from '@/lib/sync/Replica';

interface SynchronizerOptions {
  services: Pick<Services, 'backend' | 'clock' | 'crashReporter'>;
  backend: HouseholdBackend;
  replica: Replica;
  userId: string;
  /** Rereads the user and the household. Resolves with null when the user is no longer a member. */
  refreshMembership(): Promise<Membership | null>;
  isPaused(): boolean;
  /** The server refuses writes to `household` because its trial or subscription has ended. */
  onReadOnly(household: Household): void;
  onServerReached(): void;
}

function assignVersion(changes: RecordChanges, version: number): RecordChanges {
  return Object.fromEntries(
    Object.entries(changes).map(([name, records]) => [
      name,
      records.map((record) => ({ ...record, version })),
    ]),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function createConflict(mutation: Mutation, lostCommandJson: string | null): FailedEdit | null {
  if (lostCommandJson === null) return null;
  const lostCommand = commandSchema.safeParse(parseJson(lostCommandJson)).data;
  return { mutation: { ...mutation, ...lostCommand }, rejection: 'conflict' };
}

/** The steps of the sync protocol: pull, acknowledge and push. See docs/architecture.md. */
export class Synchronizer {
  private readonly receipts: ReceiptTracker;
  private isPullRequested = true;
  private announcedVersion = 0;
  private lastDeniedId: string | null = null;

  constructor(private readonly options: SynchronizerOptions) {
    this.receipts = new ReceiptTracker(options.backend);
  }

  requestPull(): void {
    this.isPullRequested = true;
  }

  /** This device's own commit is announced too, possibly before its response arrives. */
  announceVersion(version: number): void {
    this.announcedVersion = version;
  }

  markAsUnsent(mutations: readonly Mutation[]): void {
    this.receipts.addUnsentMutations(mutations);
  }

  /** Resolves with false when there is nothing to do. */
  async runStep(): Promise<boolean> {
    const { replica, isPaused } = this.options;
    await replica.open();
    const [mutation] = replica.getQueuedMutations();
    const { version } = replica.getConfirmedState();
    try {
      if (this.isPullRequested || this.announcedVersion > version) await this.pull();
      else if (!mutation || isPaused()) return false;
      else if (this.receipts.isAbsentAt(mutation.id, version)) await this.push(mutation);
      else await this.pull();
      return true;
    } catch (error) {
      this.requestPull();
      if (getErrorReason(error) === 'permissionDenied') await this.refreshAccess();
      throw error;
    }
  }

  private async pull(): Promise<void> {
    const { backend, replica, services } = this.options;
    this.isPullRequested = false;
    this.announcedVersion = 0;
    const pull = await pullChanges(backend, replica.getConfirmedState().version, services);

    const committed = await this.receipts.findCommitted(replica.getQueuedMutations(), pull.version);
    this.options.onServerReached();
    if (committed.some(({ receipt }) => receipt.version > pull.version)) return this.pull();

    await this.refreshEditedHousehold(committed.map(({ mutation }) => mutation));
    const acknowledgements = committed.map(({ mutation, receipt }) => ({
      mutationId: mutation.id,
      failedEdit: createConflict(mutation, receipt.lostCommandJson),
    }));
    await replica.applyPull(pull, acknowledgements);
  }

  private async push(mutation: Mutation): Promise<void> {
    const { backend, replica, userId } = this.options;
    const confirmed = replica.getConfirmedState();
    const result = applyMutation(confirmed.data, mutation, userId);
    if (result.status === 'rejected')
      return this.failMutation(mutation, result.rejection, result.error);

    const version = confirmed.version + 1;
    const commit: Commit = {
      mutationId: mutation.id,
      authorId: userId,
      version,
      changes: assignVersion(result.changes, version),
      householdFields: result.householdFields,
      lostCommandJson: result.lostCommand && JSON.stringify(result.lostCommand),
    };
    const updates = listUpdates(commit.changes);
    const failedEdit = createConflict(mutation, commit.lostCommandJson);
    this.receipts.untrackMutation(mutation.id);
    if (updates.length === 0 && Object.keys(commit.householdFields ?? {}).length === 0) {
      return replica.dropMutation(mutation.id, failedEdit);
    }

    try {
      await backend.writeCommit(commit);
    } catch (error) {
      return this.handleCommitError(mutation, confirmed.version, error);
    }
    this.receipts.confirmAbsences();
    await this.refreshEditedHousehold([mutation]);
    await replica.applyCommit(
      { version, isSnapshot: false, updates },
      { mutationId: mutation.id, failedEdit },
    );
  }

  private async handleCommitError(mutation: Mutation, baseVersion: number, error: unknown) {
    const reason = getErrorReason(error);
    if (reason === 'invalidInput') return this.failMutation(mutation, 'invalidEdit', error);
    if (reason !== 'versionConflict' && reason !== 'permissionDenied') throw error;

    // A lost race can arrive as a denial.
    await this.pull();
    if (this.options.replica.getConfirmedState().version !== baseVersion) return;
    if (reason === 'versionConflict') throw error;

    const { membership, serverTime } = await this.refreshAccess();
    if (!membership) throw error;
    if (getEntitlement(membership.household, serverTime).status === 'expired') {
      this.lastDeniedId = null;
      return this.options.onReadOnly(membership.household);
    }
    // The cause may have ended since the denial: an outdated token, or a lapsed subscription.
    if (this.lastDeniedId !== mutation.id) {
      this.lastDeniedId = mutation.id;
      return;
    }
    const isRoleMissing = requiresOwner(mutation) && membership.profile.role !== 'owner';
    await this.failMutation(mutation, isRoleMissing ? 'notOwner' : 'permissionDenied');
  }

  private async refreshAccess() {
    const { serverTime } = await this.options.services.backend.auth.refreshToken();
    return { serverTime, membership: await this.options.refreshMembership() };
  }

  /** The household document is not pulled, and the view must not fall back to its old fields. */
  private async refreshEditedHousehold(committed: Mutation[]): Promise<void> {
    if (committed.some(({ type }) => type === 'editHousehold')) {
      await this.options.refreshMembership();
    }
  }

  private async failMutation(mutation: Mutation, rejection: Rejection, error?: unknown) {
    this.receipts.untrackMutation(mutation.id);
    await this.options.replica.dropMutation(mutation.id, { mutation, rejection });
    this.options.services.crashReporter.recordError(
      error ?? new Error(`Replay of ${mutation.type} failed: ${rejection}`),
    );
  }
}
