import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { HouseholdContext, useRequiredContext } from '@/hooks/contexts';
import type { Preferences, PreferencesStore } from '@/lib/preferences/createPreferencesStore';

export function usePreferencesStore(): PreferencesStore {
  return useRequiredContext(HouseholdContext).preferencesStore;
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(
    usePreferencesStore(),
    useShallow((state) => state.preferences[name]),
  );
}

export function useArePreferencesLoaded(): boolean {
  return useStore(usePreferencesStore(), (state) => state.isLoaded);
}
