import { useCallback } from 'react';

import { useReconcileNotifications } from '@/hooks/useReconcileNotifications';
import { useServices } from '@/hooks/useServices';

/** Returns a function that shows the system's prompt while it is unanswered. It never rejects. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { reminderScheduler, crashReporter } = useServices();
  const reconcileNotifications = useReconcileNotifications();

  return useCallback(async () => {
    try {
      if ((await reminderScheduler.getPermissionStatus()) !== 'undetermined') return;
      await reminderScheduler.requestPermission();
      await reconcileNotifications();
    } catch (error) {
      crashReporter.recordError(error);
    }
  }, [reminderScheduler, crashReporter, reconcileNotifications]);
}
