import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { UserProfile } from '@/lib/domain/records/userProfile';
import type { Services, Unsubscribe } from '@/lib/services/Services';
import { removeObsoleteData } from '@/lib/session/removeObsoleteData';
import type { SessionState } from '@/lib/session/Session';
import {
  getHouseholdId,
  getUserId,
  readStoredSession,
  type StoredSession,
  writeStoredSession,
} from '@/lib/session/storedSession';
import {
  createHouseholdClient,
  type HouseholdServices,
  type ManagedHouseholdClient,
} from '@/lib/sync/createHouseholdClient';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import type { Membership } from '@/lib/sync/Membership';
import { SyncLoop } from '@/lib/sync/SyncLoop';

export type SessionServices = HouseholdServices & {
  reminderScheduler: Pick<Services['reminderScheduler'], 'clearReminders'>;
};

interface SessionHandlers {
  onAuthChange(): void;
  onRequestFailure(error: unknown): void;
  refreshMembership(): Promise<Membership | null>;
}

function getScope(session: StoredSession): string {
  const isConfirmed = session.status !== 'signedOut' && session.status !== 'unconfirmed';
  return JSON.stringify([getUserId(session), isConfirmed, getHouseholdId(session)]);
}

/** Holds the session, and keeps storage, the listeners and the household client in step with it. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({ status: 'starting' }));

  private readonly runExclusive = createSerialExecutor();
  private session: StoredSession = { status: 'signedOut' };
  private householdClient: ManagedHouseholdClient | null = null;
  private subscriptions: Unsubscribe[] = [];
  private unsubscribeFromAuth: Unsubscribe | null = null;
  private isStarted = false;

  constructor(
    private readonly services: SessionServices,
    private readonly handlers: SessionHandlers,
  ) {}

  getSession(): StoredSession {
    return this.session;
  }

  start(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.isStarted) return;
      this.isStarted = true;
      // Without a readable session, Auth restores the user and their data is found again.
      const storedSession = await readStoredSession(this.services.storage).catch(this.reportError);
      this.session = storedSession ?? { status: 'signedOut' };
      // A storage failure may have left the data of the previous household behind.
      if (this.session.status === 'noHousehold') await this.clearData(this.session, this.session);
      this.openScope();
      this.publishState();
      this.unsubscribeFromAuth = this.services.backend.auth.onUserChange(
        this.handlers.onAuthChange,
      );
    });
  }

  stop(): Promise<void> {
    return this.runExclusive(async () => {
      this.isStarted = false;
      this.unsubscribeFromAuth?.();
      await this.closeScope();
    });
  }

  /** `getNext` sees the session as it is when the change runs, and returns it to change nothing. */
  updateSession(
    getNext: (current: StoredSession) => StoredSession | Promise<StoredSession>,
  ): Promise<void> {
    return this.runExclusive(async () => {
      if (!this.isStarted) return;
      const previous = this.session;
      const next = await getNext(previous);
      if (isEqual(previous, next)) return;

      const isNewScope = getScope(previous) !== getScope(next);
      if (isNewScope) await this.closeScope();
      // Data goes before the session: after a crash in between, the same change happens again.
      if (isNewScope || previous.status !== next.status) await this.clearData(previous, next);
      await writeStoredSession(this.services.storage, next).catch(this.reportError);

      this.session = next;
      if (isNewScope) this.openScope();
      else if (next.status === 'inHousehold') this.householdClient?.setMembership(next.membership);
      this.publishState();
    });
  }

  /** Has no effect once the user has left `householdId`. */
  updateMembership(householdId: string, fields: Partial<Membership>): Promise<void> {
    return this.updateSession((current) =>
      current.status === 'inHousehold' && getHouseholdId(current) === householdId
        ? { ...current, membership: { ...current.membership, ...fields } }
        : current,
    );
  }

  private readonly reportError = (error: unknown): undefined => {
    this.services.crashReporter.recordError(error);
  };

  private async clearData(previous: StoredSession, next: StoredSession): Promise<void> {
    const { storage, reminderScheduler } = this.services;
    await removeObsoleteData(storage, previous, next).catch(this.reportError);
    if (previous.status === 'inHousehold' || next.status === 'signedOut') {
      await reminderScheduler.clearReminders().catch(this.reportError);
    }
  }

  private openScope(): void {
    const { services, session } = this;
    if (session.status === 'signedOut' || session.status === 'unconfirmed') return;

    // The listener reports a change only once, so the read that follows it has to be retried.
    const membershipLoop = new SyncLoop({
      runStep: () => this.handlers.refreshMembership().then(() => false),
      onFailure: (error, isRepeated) => {
        if (!isRepeated) this.handlers.onRequestFailure(error);
      },
    });
    this.subscriptions = [
      () => membershipLoop.stop(),
      services.backend.onProfileChange(session.user.id, (profile) =>
        this.handleProfile(profile, membershipLoop),
      ),
    ];
    if (session.status !== 'inHousehold') return;

    const { membership } = session;
    const householdId = membership.household.id;
    const backend = services.backend.getHouseholdBackend(householdId);
    this.subscriptions.push(
      backend.onHouseholdChange((household) => {
        if (household) void this.updateMembership(householdId, { household });
        else void membershipLoop.wake();
      }),
      backend.onMembersChange((members) => void this.updateMembership(householdId, { members })),
    );
    this.householdClient = createHouseholdClient(services, membership, async () => {
      const refreshed = await this.handlers.refreshMembership();
      return refreshed?.household.id === householdId ? refreshed : null;
    });
  }

  private async closeScope(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    await this.householdClient?.stop();
    this.householdClient = null;
  }

  /** A snapshot can be older than the last read, so it never ends a membership by itself. */
  private handleProfile(profile: UserProfile | null, membershipLoop: SyncLoop): void {
    if (profile?.household_id && profile.household_id === getHouseholdId(this.session)) {
      void this.updateMembership(profile.household_id, { profile });
    } else if (profile?.household_id || this.session.status !== 'noHousehold') {
      void membershipLoop.wake();
    }
  }

  private publishState(): void {
    const { session, householdClient } = this;
    const state = this.store.getState();
    if (session.status !== 'inHousehold') {
      this.store.setState(session, true);
    } else if (
      householdClient &&
      (state.status !== 'inHousehold' || state.householdClient !== householdClient)
    ) {
      this.store.setState({ status: 'inHousehold', user: session.user, householdClient }, true);
    }
  }
}
