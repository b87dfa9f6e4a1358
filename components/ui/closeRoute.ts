import { router } from 'expo-router';

/** A route opened by a link or a notification may have no history to return to. */
export function closeRoute(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
