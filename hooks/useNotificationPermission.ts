import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useRequestNotificationPermission } from '@/hooks/useRequestNotificationPermission';
import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/lib/services/ReminderScheduler';

/** `status` is null until it is read, and is read again on focus and in the foreground. */
export function useNotificationPermission() {
  const { reminderScheduler, crashReporter } = useServices();
  const requestPermission = useRequestNotificationPermission();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(() => {
    reminderScheduler.getPermissionStatus().then(setStatus, crashReporter.recordError);
  }, [reminderScheduler, crashReporter]);
  useFocusEffect(refreshStatus);
  useForegroundEffect(refreshStatus);

  return { status, requestPermission: () => requestPermission().then(refreshStatus) };
}
