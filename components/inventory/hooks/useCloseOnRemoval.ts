import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { closeRoute } from '@/components/ui/closeRoute';
import { useHouseholdClient } from '@/hooks/useHousehold';

/**
 * Closes the route once it has focus and this device has removed the whole item, and returns true
 * from the removal on. After another member's removal the route stays, so that it can say so.
 */
export function useCloseOnRemoval(itemId: string): boolean {
  const { store } = useHouseholdClient();
  const [isRemoved, setIsRemoved] = useState(false);

  useEffect(
    () =>
      store.subscribe(({ data, pendingRecordIds }, previousState) => {
        if (data.items.has(itemId)) setIsRemoved(false);
        else if (previousState.data.items.has(itemId)) setIsRemoved(pendingRecordIds.has(itemId));
      }),
    [store, itemId],
  );
  useFocusEffect(
    useCallback(() => {
      if (isRemoved) closeRoute();
    }, [isRemoved]),
  );

  return isRemoved;
}
