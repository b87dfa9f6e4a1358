import { COLLECTION_NAMES, type HouseholdData } from '@/lib/domain/records/householdData';
import type { FailedEdit, Mutation } from '@/lib/mutations/commands';
import type { Services } from '@/lib/services/Services';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import type { EnqueueResult } from '@/lib/sync/HouseholdClient';
import type { HouseholdPublisher } from '@/lib/sync/HouseholdPublisher';
import type { Pull } from '@/lib/sync/pullChanges';
import { forEachInSlices, yieldToEventLoop } from '@/lib/sync/scheduling';
import { LocalCopy } from '@/lib/sync/storage/LocalCopy';
import { MutationQueue } from '@/lib/sync/storage/MutationQueue';
import { SegmentedStorage } from '@/lib/sync/storage/SegmentedStorage';
import { getCopyPrefix, getQueuePrefix } from '@/lib/sync/storage/storageKeys';
import { replayMutations, reuseUnchangedData } from '@/lib/sync/view';

type ReplicaServices = Pick<Services, 'storage' | 'clock' | 'crashReporter'>;

/** A queued mutation that the server has committed. */
interface Acknowledgement {
  mutationId: string;
  /** The part of the mutation that lost a conflict. */
  failedEdit: FailedEdit | null;
}

/** Ends a task that failed for a local cause, which has already been shown and reported. */
export class ReplicaError extends Error {}

/**
 * This device's state of a household: the local copy, the queue, and the view of the two. Its
 * changes run one at a time, and none waits for the network.
 */
export class Replica {
  private readonly runExclusive = createSerialExecutor();
  private readonly copyStorage: SegmentedStorage;
  private readonly copy: LocalCopy;
  private readonly queue: MutationQueue;
  private readonly userId: string;
  private changedRecordIds = new Map<string, string[]>();
  private status: 'unopened' | 'open' | 'closed' = 'unopened';
  private hasUnsavedCopy = false;
  private hasLostEntries = false;

  constructor(
    private readonly services: ReplicaServices,
    private readonly publisher: HouseholdPublisher,
  ) {
    const { profile, household } = publisher.store.getState();
    const createStorage = (prefix: string) =>
      new SegmentedStorage(services.storage, prefix, (error) => this.reportStorageFailure(error));

    this.userId = profile.id;
    this.copyStorage = createStorage(getCopyPrefix(profile.id, household.id));
    this.copy = new LocalCopy(this.copyStorage, services.clock);
    this.queue = new MutationQueue(
      createStorage(getQueuePrefix(profile.id, household.id)),
      services.clock,
    );
  }

  getConfirmedState(): { version: number; data: HouseholdData } {
    return { version: this.copy.version, data: this.copy.getData() };
  }

  getQueuedMutations(): readonly Mutation[] {
    return this.queue.pendingMutations;
  }

  /** Reads storage, unless that has already succeeded. */
  open(): Promise<void> {
    return this.runTask(async () => undefined);
  }

  /** Once this resolves, nothing more is written or published. */
  close(): Promise<void> {
    return this.runExclusive(async () => {
      this.status = 'closed';
    });
  }

  /** With `replacedId`, the mutations replace that failed edit, at most once. */
  addMutations(mutations: Mutation[], replacedId?: string): Promise<EnqueueResult> {
    return this.runTask(async () => {
      const removedIds = replacedId === undefined ? [] : [replacedId];
      if (!removedIds.every((id) => this.hasFailedEdit(id)))
        return { status: 'saved', mutations: [] };

      const view = this.publisher.store.getState().data;
      const replay = await this.replayMutations(view, mutations);
      if (replay.firstRejection) {
        const { rejection, error } = replay.firstRejection;
        if (error) this.services.crashReporter.recordError(error);
        return { status: 'rejected', rejection };
      }

      await this.accessStorage(() =>
        this.queue.saveChange({ addedMutations: mutations, removedIds }),
      );
      replay.changedRecordIds.forEach((ids, id) => this.changedRecordIds.set(id, ids));
      this.publishView(replay.data);
      return { status: 'saved', mutations };
    });
  }

  removeFailedEdit(mutationId: string): Promise<void> {
    return this.runTask(async () => {
      if (!this.hasFailedEdit(mutationId)) return;
      await this.accessStorage(() => this.queue.saveChange({ removedIds: [mutationId] }));
      this.publishView();
    });
  }

  applyPull(pull: Pull, acknowledgements: Acknowledgement[]): Promise<void> {
    return this.runTask(async () => {
      const hasChanged = pull.version !== this.copy.version || acknowledgements.length > 0;
      if (!hasChanged && !this.hasUnsavedCopy) return;

      await this.updateCopy(pull, acknowledgements);
      await this.rebaseView();
      await this.saveCopy(acknowledgements);
    });
  }

  /** Records this device's own commit of the first mutation, which the view already shows. */
  applyCommit(commit: Pull, acknowledgement: Acknowledgement): Promise<void> {
    return this.runTask(async () => {
      await this.updateCopy(commit, [acknowledgement]);
      // Only versions differ from the view, so a drain replays nothing until its last commit.
      if (this.listUnconfirmedMutations().length === 0) await this.rebaseView();
      await this.saveCopy([acknowledgement]);
    });
  }

  /** Removes a mutation that was not committed. */
  dropMutation(mutationId: string, failedEdit: FailedEdit | null): Promise<void> {
    return this.runTask(async () => {
      const addedFailedEdits = failedEdit ? [failedEdit] : [];
      await this.accessStorage(() =>
        this.queue.saveChange({ removedIds: [mutationId], addedFailedEdits }),
      );
      const isInView = (this.changedRecordIds.get(mutationId)?.length ?? 0) > 0;
      if (isInView || this.queue.pendingMutations.length === 0) await this.rebaseView();
      else this.publishView();
    });
  }

  private runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      if (this.status === 'closed') throw new ReplicaError('The replica is closed');
      if (this.status === 'unopened') await this.loadState();
      return task();
    });
  }

  private async loadState(): Promise<void> {
    const [entryErrors] = await this.accessStorage(() =>
      Promise.all([this.queue.loadEntries(), this.copyStorage.listSegmentIds()]),
    );
    this.hasLostEntries = entryErrors.length > 0;
    entryErrors.forEach((error) => this.reportStorageFailure(error));

    try {
      await this.loadCopy();
    } catch (error) {
      // The next pull reloads everything from the server.
      this.services.crashReporter.recordError(error);
      this.copy.clearRecords();
    }
    this.status = 'open';
    await this.rebaseView();
  }

  private async loadCopy(): Promise<void> {
    await this.copy.loadIndex();
    const names = COLLECTION_NAMES.filter((name) => name !== 'itemEvents');
    for (const name of names) await this.copy.loadCollection(name);

    // The inventory is shown before the history is read, unless a replay may need the history.
    if (this.copy.version > 0 && this.queue.pendingMutations.length === 0) {
      await this.rebaseView();
      await yieldToEventLoop();
    }
    await this.copy.loadCollection('itemEvents');
  }

  private async updateCopy(pull: Pull, acknowledgements: Acknowledgement[]): Promise<void> {
    if (pull.isSnapshot) this.copy.clearRecords();
    await forEachInSlices(pull.updates, this.services.clock, (update) =>
      this.copy.applyUpdate(update),
    );
    this.copy.version = pull.version;
    this.copy.acknowledgedIds = acknowledgements.map(({ mutationId }) => mutationId);
    this.hasUnsavedCopy = true;
  }

  private async saveCopy(acknowledgements: Acknowledgement[]): Promise<void> {
    // The copy goes first: a restart in between must find either the entry or its result.
    await this.accessStorage(() => this.copy.saveChanges());
    this.hasUnsavedCopy = false;
    if (acknowledgements.length === 0) return;

    await this.accessStorage(() =>
      this.queue.saveChange({
        removedIds: acknowledgements.map(({ mutationId }) => mutationId),
        addedFailedEdits: acknowledgements.flatMap(({ failedEdit }) => failedEdit ?? []),
      }),
    );
    this.publishView();
  }

  private async rebaseView(): Promise<void> {
    const replay = await this.replayMutations(this.copy.getData(), this.listUnconfirmedMutations());
    this.changedRecordIds = replay.changedRecordIds;
    this.publishView(reuseUnchangedData(this.publisher.store.getState().data, replay.data));
  }

  private publishView(data = this.publisher.store.getState().data): void {
    const { pendingMutations, failedEdits } = this.queue;
    const isLoaded = this.copy.version > 0;
    const recordIds = pendingMutations.flatMap(({ id }) => this.changedRecordIds.get(id) ?? []);
    this.publisher.publishState({
      isLoaded,
      isHistoryLoaded: isLoaded && this.status === 'open',
      data,
      pendingMutations,
      pendingRecordIds: new Set(recordIds),
      failedEdits,
    });
  }

  private replayMutations(data: HouseholdData, mutations: readonly Mutation[]) {
    return replayMutations(data, mutations, { userId: this.userId, clock: this.services.clock });
  }

  private listUnconfirmedMutations(): Mutation[] {
    const acknowledgedIds = new Set(this.copy.acknowledgedIds);
    return this.queue.pendingMutations.filter(({ id }) => !acknowledgedIds.has(id));
  }

  private hasFailedEdit(mutationId: string): boolean {
    return this.queue.failedEdits.some(({ mutation }) => mutation.id === mutationId);
  }

  private async accessStorage<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      const result = await operation();
      this.publisher.publishState({ hasStorageFailure: this.hasLostEntries });
      return result;
    } catch (error) {
      this.reportStorageFailure(error);
      throw new ReplicaError('A storage operation failed', { cause: error });
    }
  }

  private reportStorageFailure(error: unknown): void {
    this.services.crashReporter.recordError(error);
    this.publisher.publishState({ hasStorageFailure: true });
  }
}
