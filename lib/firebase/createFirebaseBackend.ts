import { disableNetwork, doc as getListenerReference, enableNetwork } from 'firebase/firestore';
import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { CALLABLE_SCHEMAS, type CallableOutput } from '@/lib/domain/callables';
import { userProfileSchema } from '@/lib/domain/records/userProfile';
import { createAuthBackend } from '@/lib/firebase/createAuthBackend';
import { createHouseholdBackend } from '@/lib/firebase/createHouseholdBackend';
import type { FirebaseClients } from '@/lib/firebase/initializeFirebase';
import { listenToDocument } from '@/lib/firebase/listeners';
import { sendRequest } from '@/lib/firebase/sendRequest';
import type { Backend } from '@/lib/services/Backend';

const CALLABLE_TIMEOUT_MS = 60_000;

const optionalProfileSchema = userProfileSchema.nullable();

export function createFirebaseBackend(clients: FirebaseClients): Backend {
  const { auth, firestore, liteFirestore, functions } = clients;

  return {
    auth: createAuthBackend(auth),
    callFunction: (name, input) =>
      sendRequest(async () => {
        const { data } = await httpsCallable(functions, name)(input);
        return CALLABLE_SCHEMAS[name].output.parse(data) as CallableOutput<typeof name>;
      }, CALLABLE_TIMEOUT_MS),
    readProfile: (userId) =>
      sendRequest(async () => {
        const snapshot = await getDoc(doc(liteFirestore, 'users', userId));
        return optionalProfileSchema.parse(snapshot.data() ?? null);
      }),
    onProfileChange: (userId, listener) =>
      listenToDocument(
        getListenerReference(firestore, 'users', userId),
        optionalProfileSchema,
        listener,
      ),
    updateDisplayName: (userId, displayName) =>
      sendRequest(() =>
        updateDoc(doc(liteFirestore, 'users', userId), { display_name: displayName }),
      ),
    getHouseholdBackend: (householdId) => createHouseholdBackend(clients, householdId),
    reconnectListeners: () =>
      sendRequest(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}
