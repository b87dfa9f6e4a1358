import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '@/lib/services/Services';

// The SDK exports this function from its React Native build, but omits it from the typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: KeyValueStorage): Persistence;
}

export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence(storage);
}
