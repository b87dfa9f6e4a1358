import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

function openNotificationRoute(url: string): void {
  // A tab would otherwise open in a second tab navigator, on top of the current screen.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(url);
}

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationNavigation(): void {
  const { reminderScheduler } = useServices();
  useEffect(() => reminderScheduler.onOpen(openNotificationRoute), [reminderScheduler]);
}
