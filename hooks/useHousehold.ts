import { useStore } from 'zustand';

import { HouseholdContext, useRequiredContext } from '@/hooks/contexts';
import type { CollectionName, HouseholdData } from '@/lib/domain/records/householdData';
import type { HouseholdClient, HouseholdState } from '@/lib/sync/HouseholdClient';

export function useHouseholdClient(): HouseholdClient {
  return useRequiredContext(HouseholdContext).householdClient;
}

/** `select` must return a primitive or an object that the state already holds. */
export function useHousehold<Selection>(select: (state: HouseholdState) => Selection): Selection {
  return useStore(useHouseholdClient().store, select);
}

export function useRecords<Name extends CollectionName>(name: Name): HouseholdData[Name] {
  return useHousehold((state) => state.data[name]);
}

export function useIsOwner(): boolean {
  return useHousehold((state) => state.profile.role === 'owner');
}
