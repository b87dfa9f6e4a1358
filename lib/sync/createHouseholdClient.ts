import { getEntitlement } from '@/lib/domain/getEntitlement';
import type { Household } from '@/lib/domain/records/household';
import {
  type Command,
  commandSchema,
  type Mutation,
  requiresOwner,
} from '@/lib/mutations/commands';
import { getErrorReason } from '@/lib/services/BackendError';
import type { Services, Unsubscribe } from '@/lib/services/Services';
import { calculateRetryTime } from '@/lib/sync/calculateRetryTime';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import type { EnqueueResult, HouseholdClient } from '@/lib/sync/HouseholdClient';
import { HouseholdPublisher } from '@/lib/sync/HouseholdPublisher';
import type { Membership } from '@/lib/sync/Membership';
import { Replica, ReplicaError } from '@/lib/sync/Replica';
import { forEachInSlices } from '@/lib/sync/scheduling';
import { getHouseholdPrefix } from '@/lib/sync/storage/storageKeys';
import { Synchronizer } from '@/lib/sync/Synchronizer';
import { SyncLoop } from '@/lib/sync/SyncLoop';

export type HouseholdServices = Pick<
  Services,
  'backend' | 'storage' | 'connectivity' | 'clock' | 'createId' | 'crashReporter'
>;

/** The client, with the controls that only the session uses. */
export interface ManagedHouseholdClient extends HouseholdClient {
  setMembership(membership: Membership): void;
  /** Once this resolves, the client writes nothing more to storage. */
  stop(): Promise<void>;
}

function hasSameEntitlement(first: Household, second: Household): boolean {
  return (
    first.trial_started_at === second.trial_started_at &&
    first.subscription_expires_at === second.subscription_expires_at
  );
}

/** Starts reading the local copy and syncing at once. */
export function createHouseholdClient(
  services: HouseholdServices,
  initialMembership: Membership,
  refreshMembership: () => Promise<Membership | null>,
): ManagedHouseholdClient {
  const { clock, crashReporter } = services;
  const userId = initialMembership.profile.id;
  const householdId = initialMembership.household.id;
  const backend = services.backend.getHouseholdBackend(householdId);
  const publisher = new HouseholdPublisher(initialMembership);
  const { store } = publisher;
  const replica = new Replica(services, publisher);
  const runTask = createSerialExecutor();

  let isStopped = false;
  let isConnected = true;
  let isServerReachable = true;
  /** The household as it was when the server last refused a write for lack of a subscription. */
  let readOnlyHousehold: Household | null = null;

  function publishStatus(): void {
    const { household, isOffline: wasOffline } = store.getState();
    const isOffline = !isConnected || !isServerReachable;
    const isQueuePaused = !!readOnlyHousehold && hasSameEntitlement(readOnlyHousehold, household);
    publisher.publishState({ isOffline, isQueuePaused });
    if (wasOffline && !isOffline) services.backend.reconnectListeners().catch(reportError);
  }

  function reportError(error: unknown): void {
    const isExpected = error instanceof ReplicaError || getErrorReason(error) === 'offline';
    if (!isExpected) crashReporter.recordError(error);
  }

  const synchronizer = new Synchronizer({
    services,
    backend,
    replica,
    userId,
    refreshMembership,
    isPaused: () => store.getState().isQueuePaused,
    onReadOnly(household) {
      readOnlyHousehold = household;
      publishStatus();
    },
    onServerReached() {
      isServerReachable = true;
      publishStatus();
    },
  });

  const loop: SyncLoop = new SyncLoop({
    async runStep() {
      const [firstMutation] = replica.getQueuedMutations();
      const hasWorked = await synchronizer.runStep();
      // A successful pull is no progress: it precedes every retry of a failing commit.
      if (replica.getQueuedMutations()[0] !== firstMutation) loop.resetBackoff();
      return hasWorked;
    },
    onFailure(error, isRepeated) {
      if (getErrorReason(error) === 'offline') isServerReachable = false;
      publishStatus();
      if (!isRepeated) reportError(error);
    },
  });

  async function synchronize(): Promise<void> {
    // The listener that announces a new subscription may not have connected yet.
    if (store.getState().isQueuePaused) await refreshMembership().catch(reportError);
    synchronizer.requestPull();
    await loop.wake();
  }

  async function saveCommands(
    commands: Command[],
    editedAt: number,
    replacedId?: string,
  ): Promise<EnqueueResult> {
    const { household, profile, isQueuePaused } = store.getState();
    if (isQueuePaused || getEntitlement(household, clock.getTime()).status === 'expired') {
      return { status: 'rejected', rejection: 'readOnly' };
    }
    if (profile.role !== 'owner' && commands.some(requiresOwner)) {
      return { status: 'rejected', rejection: 'notOwner' };
    }

    const mutations: Mutation[] = [];
    await forEachInSlices(commands, clock, (command) => {
      const { data } = commandSchema.safeParse(command);
      if (data) mutations.push({ ...data, id: services.createId(), edited_at: editedAt });
    });
    if (mutations.length < commands.length) return { status: 'rejected', rejection: 'invalidEdit' };

    try {
      const result = await replica.addMutations(mutations, replacedId);
      if (result.status === 'saved') {
        synchronizer.markAsUnsent(result.mutations);
        void loop.wake();
      }
      return result;
    } catch (error) {
      reportError(error);
      return { status: 'rejected', rejection: 'storageFailed' };
    }
  }

  const subscriptions: Unsubscribe[] = [
    backend.onVersionChange((version) => {
      synchronizer.announceVersion(version);
      void loop.wake();
    }),
    services.connectivity.onChange((isNowConnected) => {
      const hasReconnected = isNowConnected && !isConnected;
      isConnected = isNowConnected;
      publishStatus();
      if (hasReconnected) void synchronize();
    }),
  ];
  void loop.wake();

  return {
    store,
    synchronize,
    enqueueCommands: (commands) => saveCommands(commands, clock.getTime()),
    async retryFailedEdit(mutationId) {
      const { data, failedEdits } = store.getState();
      const failedEdit = failedEdits.find(({ mutation }) => mutation.id === mutationId);
      if (!failedEdit) return { status: 'saved', mutations: [] };

      const editedAt = calculateRetryTime(data, failedEdit, { userId, now: clock.getTime() });
      return saveCommands([failedEdit.mutation], editedAt, mutationId);
    },
    discardFailedEdit: (mutationId) => replica.removeFailedEdit(mutationId).catch(reportError),
    runExclusive: (task) => runTask(async () => (isStopped ? undefined : task())),
    getStorageKey: (name) => `${getHouseholdPrefix(userId, householdId)}${name}`,
    setMembership(membership) {
      const wasPaused = store.getState().isQueuePaused;
      publisher.publishMembership(membership);
      publishStatus();
      if (wasPaused) void loop.wake();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      isStopped = true;
      loop.stop();
      return runTask(() => replica.close());
    },
  };
}
