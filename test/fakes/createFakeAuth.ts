import { BackendError } from '@/lib/services/BackendError';

/** One device's `AuthBackend`, over the fake server's accounts by user id. */
export function createFakeAuth(accounts) {
  const listeners = new Set<() => void>();
  const sentEmails: { type: string; email: string }[] = [];
  let currentUser = null;

  const findAccount = (email) => [...accounts.values()].find((each) => each.email === email);

  function loadUser(account) {
    const { id, email, isEmailConfirmed } = account;
    currentUser = { id, email, isEmailConfirmed };
    return currentUser;
  }

  function notifyListeners() {
    listeners.forEach((listener) => queueMicrotask(listener));
  }

  async function signIn(email, password) {
    const account = findAccount(email);
    if (account?.password !== password) throw new BackendError('invalidCredentials');
    notifyListeners();
    return loadUser(account);
  }

  return {
    sentEmails,
    signIn,
    getCurrentUser: () => currentUser,
    onUserChange(listener) {
      listeners.add(listener);
      queueMicrotask(listener);
      return () => void listeners.delete(listener);
    },
    async register(email, password) {
      if (findAccount(email)) throw new BackendError('emailInUse');
      const id = email.split('@')[0];
      accounts.set(id, { id, email, password, isEmailConfirmed: false });
      return signIn(email, password);
    },
    async reauthenticate(password) {
      if (accounts.get(currentUser.id).password !== password) {
        throw new BackendError('invalidCredentials');
      }
    },
    async signOut() {
      currentUser = null;
      notifyListeners();
    },
    sendConfirmationEmail: async () =>
      void sentEmails.push({ type: 'confirmation', email: currentUser.email }),
    sendPasswordResetEmail: async (email) => void sentEmails.push({ type: 'reset', email }),
    reloadUser: async () => loadUser(accounts.get(currentUser.id)),
    refreshToken: async () => ({ serverTime: Date.now() }),
  };
}
