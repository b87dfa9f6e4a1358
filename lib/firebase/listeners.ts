import { type DocumentReference, onSnapshot, type Query } from 'firebase/firestore';
import type { z } from 'zod';

import type { Unsubscribe } from '@/lib/services/Services';

const RESUBSCRIBE_DELAY_MS = 15_000;

// Without this option, no snapshot is raised when the server confirms a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Firestore ends a listener on its first error, such as a denial caused by an outdated token. */
function keepSubscribed(subscribe: (resubscribe: () => void) => Unsubscribe): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleResubscribe);

  function scheduleResubscribe() {
    timer = setTimeout(() => {
      unsubscribe = subscribe(scheduleResubscribe);
    }, RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** A missing document is parsed as null. A value that `schema` refuses is not reported. */
export function listenToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  listener: (value: Value) => void,
  onFailure?: () => void,
): Unsubscribe {
  return keepSubscribed((resubscribe) =>
    onSnapshot(reference, LISTEN_OPTIONS, {
      next(snapshot) {
        // Offline, a cached snapshot says that the document does not exist.
        if (snapshot.metadata.fromCache) return;
        const result = schema.safeParse(snapshot.data() ?? null);
        if (result.success) listener(result.data);
      },
      error() {
        resubscribe();
        onFailure?.();
      },
    }),
  );
}

export function listenToQuery(query: Query, listener: (documents: unknown[]) => void): Unsubscribe {
  return keepSubscribed((resubscribe) =>
    onSnapshot(query, LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) listener(snapshot.docs.map((entry) => entry.data()));
      },
      error: resubscribe,
    }),
  );
}
