import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationNavigation(): void {
  const { reminderScheduler } = useServices();
  const [rootSegment] = useSegments();

  const openRoute = useEffectEvent((url: string) => {
    // A tab would otherwise open in a second tab navigator, on top of the current screen.
    // `canDismiss` cannot decide this: it is false until the first navigation after a link.
    if (rootSegment !== '(tabs)' && router.canGoBack()) router.dismissAll();
    router.navigate(url);
  });
  useEffect(() => reminderScheduler.onOpen((url) => openRoute(url)), [reminderScheduler]);
}
