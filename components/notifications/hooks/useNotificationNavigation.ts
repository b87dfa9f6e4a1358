import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

/** Opens the route of a tapped notification, including the one that launched the app. */
export function useNotificationNavigation(): void {
  const { reminderScheduler } = useServices();
  const [rootSegment] = useSegments();

  const openRoute = useEffectEvent((url: string) => {
    // `navigate` would open a tab in a second tab navigator, on top of the current screen.
    // `dismissTo` is a single action, so a form's discard guard can defer all of it.
    const isTabUrl = !url.startsWith('/meals/');
    if (isTabUrl && rootSegment !== '(tabs)') router.dismissTo(url);
    else router.navigate(url);
  });
  useEffect(() => reminderScheduler.onOpen((url) => openRoute(url)), [reminderScheduler]);
}
