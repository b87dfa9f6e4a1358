import { openSettings } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Banner } from '@/components/ui/Banner';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useRequestNotificationPermission } from '@/hooks/useRequestNotificationPermission';
import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/lib/services/ReminderScheduler';

/** Offers the way to allow notifications. Renders nothing once they are allowed. */
export function PermissionBanner() {
  const { reminderScheduler, crashReporter } = useServices();
  const requestPermission = useRequestNotificationPermission();
  const runRequest = useRequestWithToast();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refreshStatus = useCallback(() => {
    reminderScheduler.getPermissionStatus().then(setStatus, crashReporter.recordError);
  }, [reminderScheduler, crashReporter]);
  useEffect(refreshStatus, [refreshStatus]);
  useForegroundEffect(refreshStatus);

  if (status === 'denied') {
    return (
      <Banner
        tone="expiring"
        icon="notifications-off-outline"
        message="Notifications are turned off."
        action={{ label: 'Open settings', onPress: () => runRequest(openSettings) }}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message="Allow notifications to get these on this phone."
        action={{
          label: 'Allow',
          accessibilityLabel: 'Allow notifications',
          onPress: () => requestPermission().then(refreshStatus),
        }}
      />
    );
  }
  return null;
}
