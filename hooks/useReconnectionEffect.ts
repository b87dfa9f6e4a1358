import { useEffect, useEffectEvent } from 'react';

import { useHouseholdClient } from '@/hooks/useHousehold';

/** Calls `onReconnection` each time the household's sync changes from offline to online. */
export function useReconnectionEffect(onReconnection: () => void): void {
  const { store } = useHouseholdClient();
  const handleReconnection = useEffectEvent(onReconnection);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (previousState.isOffline && !state.isOffline) handleReconnection();
      }),
    [store],
  );
}
