import { displayNameSchema } from '@/lib/domain/records/userProfile';
import type { AuthUser } from '@/lib/services/Backend';
import { BackendError, getErrorReason } from '@/lib/services/BackendError';
import { readMembership } from '@/lib/session/readMembership';
import type { Session } from '@/lib/session/Session';
import { SessionController, type SessionServices } from '@/lib/session/SessionController';
import { getHouseholdId, getUserId, type StoredSession } from '@/lib/session/storedSession';
import { createSerialExecutor } from '@/lib/sync/createSerialExecutor';
import type { Membership } from '@/lib/sync/Membership';
import { getUserPrefix, listKeys } from '@/lib/sync/storage/storageKeys';

type SignedInSession = Exclude<StoredSession, { status: 'signedOut' }>;

/** Keeps each document that a listener replaced during the read, since the read may be older. */
function mergeMembership(
  read: Membership,
  before: StoredSession,
  current: StoredSession,
): Membership {
  if (before.status !== 'inHousehold' || current.status !== 'inHousehold') return read;
  if (getHouseholdId(current) !== read.household.id) return read;

  const selectDocument = <Key extends keyof Membership>(key: Key) =>
    current.membership[key] === before.membership[key] ? read[key] : current.membership[key];
  return {
    profile: selectDocument('profile'),
    household: selectDocument('household'),
    members: selectDocument('members'),
  };
}

/** Create one session for each storage: two would overwrite each other's queue. */
export function createSession(services: SessionServices): Session {
  const { backend, clock, crashReporter, storage } = services;
  const { auth } = backend;
  // Account requests run one at a time, so that an older response cannot replace a newer one.
  const runRequest = createSerialExecutor();

  const controller = new SessionController(services, {
    onAuthChange: () => void runRequest(reconcileAuthUser).catch(reportError),
    onRequestFailure: reportError,
    refreshMembership: () => runRequest(loadMembership),
  });

  function reportError(error: unknown): void {
    if (getErrorReason(error) !== 'offline') crashReporter.recordError(error);
  }

  function getSignedInSession(): SignedInSession {
    const session = controller.getSession();
    if (session.status === 'signedOut') throw new BackendError('signInRequired');
    return session;
  }

  /** Has no effect if the user has signed out meanwhile. */
  function updateUserSession(
    userId: string,
    getNext: (current: SignedInSession) => StoredSession | Promise<StoredSession>,
  ): Promise<void> {
    return controller.updateSession((current) =>
      current.status !== 'signedOut' && current.user.id === userId ? getNext(current) : current,
    );
  }

  async function hasLostHousehold(session: SignedInSession): Promise<boolean> {
    if (session.status === 'noHousehold') return session.wasRemoved;
    if (session.status === 'inHousehold') return true;
    // A queue is left when the user was removed while their sign-in had expired.
    return (await listKeys(storage, getUserPrefix(session.user.id))).length > 0;
  }

  async function loadMembership(): Promise<Membership | null> {
    const before = controller.getSession();
    if (before.status === 'signedOut' || before.status === 'unconfirmed') return null;

    const { user } = before;
    try {
      const membership = await readMembership(backend, user.id);
      await updateUserSession(user.id, async (current) =>
        membership
          ? {
              status: 'inHousehold',
              user,
              membership: mergeMembership(membership, before, current),
            }
          : { status: 'noHousehold', user, wasRemoved: await hasLostHousehold(current) },
      );
      return membership;
    } catch (error) {
      await updateUserSession(user.id, (current) =>
        current.status === 'loadingProfile' ? { ...current, hasFailed: true } : current,
      );
      throw error;
    }
  }

  async function applyAuthUser({ isEmailConfirmed, ...user }: AuthUser): Promise<void> {
    await controller.updateSession((current) => {
      // The user may have signed out while the request was in flight.
      if (auth.getCurrentUser()?.id !== user.id) return current;
      const isSameUser = getUserId(current) === user.id;
      if (isSameUser && (current.status !== 'unconfirmed' || !isEmailConfirmed)) return current;
      return isEmailConfirmed
        ? { status: 'loadingProfile', user, hasFailed: false }
        : { status: 'unconfirmed', user, emailSentAt: null };
    });
  }

  /** A failure is shown as `hasFailed`, because the sign-in itself has succeeded. */
  async function loadUnknownMembership(): Promise<void> {
    if (controller.getSession().status === 'loadingProfile')
      await loadMembership().catch(reportError);
  }

  async function reconcileAuthUser(): Promise<void> {
    const user = auth.getCurrentUser();
    if (!user) {
      return controller.updateSession((current) =>
        current.status === 'signedOut' ? current : { status: 'signedOut', hasExpired: true },
      );
    }
    const isNewlyConfirmed =
      controller.getSession().status === 'unconfirmed' && user.isEmailConfirmed;
    await applyAuthUser(isNewlyConfirmed ? await auth.reloadUser() : user);
    await loadUnknownMembership();
  }

  async function sendConfirmationEmail(): Promise<void> {
    const { user } = getSignedInSession();
    await auth.sendConfirmationEmail();
    await updateUserSession(user.id, (current) =>
      current.status === 'unconfirmed' ? { ...current, emailSentAt: clock.getTime() } : current,
    );
  }

  function enterHousehold(request: () => Promise<unknown>): Promise<void> {
    return runRequest(async () => {
      const { user } = getSignedInSession();
      await request();
      await loadMembership().catch((error: unknown) => {
        reportError(error);
        return updateUserSession(user.id, (current) =>
          current.status === 'inHousehold'
            ? current
            : { status: 'loadingProfile', user, hasFailed: true },
        );
      });
    });
  }

  /** Does not go through `runRequest`, so that it never waits for a stalled request. */
  function signOut(): Promise<void> {
    return controller.updateSession(async () => {
      await auth.signOut();
      return { status: 'signedOut' };
    });
  }

  return {
    store: controller.store,
    start: () => controller.start(),
    stop: () => controller.stop(),
    signOut,
    register: (email, password) =>
      runRequest(async () => {
        await applyAuthUser(await auth.register(email, password));
        // The account exists now. With `emailSentAt` still null, the user can send the mail again.
        await sendConfirmationEmail().catch(reportError);
      }),
    signIn: (email, password) =>
      runRequest(async () => {
        await applyAuthUser(await auth.signIn(email, password));
        await loadUnknownMembership();
      }),
    sendConfirmationEmail: () => runRequest(sendConfirmationEmail),
    sendPasswordResetEmail: (email) => auth.sendPasswordResetEmail(email),
    refreshUser: () =>
      runRequest(async () => {
        await applyAuthUser(await auth.reloadUser());
        await loadMembership();
      }),
    createHousehold: (name) =>
      enterHousehold(() => backend.callFunction('createHousehold', { name })),
    joinHousehold: (code) => enterHousehold(() => backend.callFunction('joinHousehold', { code })),
    updateDisplayName: (displayName) =>
      runRequest(async () => {
        const { user } = getSignedInSession();
        const { data: name } = displayNameSchema.safeParse(displayName);
        if (name === undefined) throw new BackendError('invalidInput');
        await backend.updateDisplayName(user.id, name);
        await updateUserSession(user.id, (current) => {
          if (current.status !== 'inHousehold') return current;
          const profile = { ...current.membership.profile, display_name: name };
          return { ...current, membership: { ...current.membership, profile } };
        });
      }),
    leaveHousehold: () =>
      runRequest(async () => {
        const session = getSignedInSession();
        const householdId = getHouseholdId(session);
        if (householdId === null) return;
        await backend.callFunction('leaveHousehold', { householdId });
        await updateUserSession(session.user.id, ({ user }) => ({
          status: 'noHousehold',
          user,
          wasRemoved: false,
        }));
      }),
    deleteAccount: (password) =>
      runRequest(async () => {
        await auth.reauthenticate(password);
        await backend.callFunction('deleteAccount', {});
        await signOut();
      }),
  };
}
