import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useHousehold, useHouseholdClient } from '@/hooks/useHousehold';
import { useArePreferencesLoaded, usePreferencesStore } from '@/hooks/usePreference';
import { useReconcileNotifications } from '@/hooks/useReconcileNotifications';

/** Lets a save paint first, and merges the steps of an import or a pull. */
const DEBOUNCE_MS = 400;
const MAX_DELAY_MS = 3000;

/** Subscribes to the stores directly, so that an edit renders nothing here. */
export function useAutomaticReconciliation(): void {
  const { store } = useHouseholdClient();
  const preferencesStore = usePreferencesStore();
  const isDataLoaded = useHousehold((state) => state.isLoaded);
  const arePreferencesLoaded = useArePreferencesLoaded();
  const reconcileNotifications = useReconcileNotifications();
  const reconcileLater = useDebouncedCallback(reconcileNotifications, DEBOUNCE_MS, {
    maxWait: MAX_DELAY_MS,
  });

  // Not debounced: a new device must record the stock statuses before its first edit.
  useEffect(() => {
    if (isDataLoaded && arePreferencesLoaded) void reconcileNotifications();
  }, [isDataLoaded, arePreferencesLoaded, reconcileNotifications]);

  useEffect(() => {
    const unsubscribeFromHousehold = store.subscribe((state, previous) => {
      if (state.data !== previous.data) reconcileLater();
    });
    const unsubscribeFromPreferences = preferencesStore.subscribe(() => reconcileLater());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      reconcileLater();
      // Timers stop in the background.
      if (appState !== 'active') reconcileLater.flush();
    });

    return () => {
      unsubscribeFromHousehold();
      unsubscribeFromPreferences();
      appStateSubscription.remove();
      reconcileLater.cancel();
    };
  }, [store, preferencesStore, reconcileLater]);
}
