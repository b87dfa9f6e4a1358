import { type Context, createContext, use } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { PreferencesStore } from '@/lib/preferences/createPreferencesStore';
import type { Services } from '@/lib/services/Services';
import type { Session } from '@/lib/session/Session';
import type { HouseholdClient } from '@/lib/sync/HouseholdClient';

interface AppScope {
  services: Services;
  session: Session;
  timeStore: StoreApi<{ now: number }>;
}

interface HouseholdScope {
  householdClient: HouseholdClient;
  preferencesStore: PreferencesStore;
}

export const AppContext = createContext<AppScope | null>(null);
AppContext.displayName = 'AppContext';

/** Null unless the user is in a household. The routes that need it are guarded by the same fact. */
export const HouseholdContext = createContext<HouseholdScope | null>(null);
HouseholdContext.displayName = 'HouseholdContext';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error(`${context.displayName} has no value in this component`);
  return value;
}
