import { openSettings } from 'expo-linking';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Banner } from '@/components/ui/Banner';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Offers the way to allow notifications. Renders nothing once they are allowed. */
export function PermissionBanner() {
  const { status, requestPermission } = useNotificationPermission();
  const runRequestWithToast = useRequestWithToast();

  if (status === 'denied') {
    return (
      <Banner
        tone="expiring"
        icon="notifications-off-outline"
        message="Notifications are turned off on this phone."
        action={{ label: 'Open settings', onPress: () => runRequestWithToast(openSettings) }}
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
          onPress: requestPermission,
        }}
      />
    );
  }
  return null;
}
