import {
  type Auth,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { sendRequest } from '@/lib/firebase/sendRequest';
import type { AuthBackend, AuthUser } from '@/lib/services/Backend';
import { BackendError } from '@/lib/services/BackendError';

/** A token's issue time is rounded down to whole seconds. */
const TOKEN_TIME_RESOLUTION_MS = 1000;

function convertUser(user: User): AuthUser {
  return { id: user.uid, email: user.email ?? '', isEmailConfirmed: user.emailVerified };
}

export function createAuthBackend(auth: Auth): AuthBackend {
  function sendUserRequest<Result>(request: (user: User) => Promise<Result>): Promise<Result> {
    return sendRequest(async () => {
      await auth.authStateReady();
      if (!auth.currentUser) throw new BackendError('signInRequired');
      return request(auth.currentUser);
    });
  }

  return {
    getCurrentUser: () => auth.currentUser && convertUser(auth.currentUser),
    onUserChange: (listener) => onAuthStateChanged(auth, () => listener()),
    register: (email, password) =>
      sendRequest(async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        return convertUser(user);
      }),
    signIn: (email, password) =>
      sendRequest(async () => {
        const { user } = await signInWithEmailAndPassword(auth, email, password);
        return convertUser(user);
      }),
    reauthenticate: (password) =>
      sendUserRequest(async (user) => {
        const credential = EmailAuthProvider.credential(convertUser(user).email, password);
        await reauthenticateWithCredential(user, credential);
      }),
    signOut: () => sendRequest(() => signOut(auth)),
    sendConfirmationEmail: () => sendUserRequest((user) => sendEmailVerification(user)),
    sendPasswordResetEmail: (email) => sendRequest(() => sendPasswordResetEmail(auth, email)),
    reloadUser: () =>
      sendUserRequest(async (user) => {
        await user.reload();
        // reload() keeps the old token, in which the rules still see `email_verified: false`.
        if (user.emailVerified) await user.getIdToken(true);
        return convertUser(user);
      }),
    refreshToken: () =>
      sendUserRequest(async (user) => {
        const { issuedAtTime } = await user.getIdTokenResult(true);
        return { serverTime: Date.parse(issuedAtTime) + TOKEN_TIME_RESOLUTION_MS };
      }),
  };
}
