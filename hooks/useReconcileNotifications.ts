import { useCallback } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { usePreferencesStore } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { reconcileNotifications } from '@/lib/notifications/reconcileNotifications';

export function useReconcileNotifications(): () => Promise<void> {
  const services = useServices();
  const householdClient = useHouseholdClient();
  const preferencesStore = usePreferencesStore();
  const formatter = useFormatter();

  return useCallback(
    () => reconcileNotifications({ services, householdClient, preferencesStore, formatter }),
    [services, householdClient, preferencesStore, formatter],
  );
}
