import { useNotificationNavigation } from '@/components/notifications/hooks/useNotificationNavigation';
import { useAutomaticReconciliation } from '@/components/notifications/hooks/useAutomaticReconciliation';
import { useSubscriptionSync } from '@/components/subscription/hooks/useSubscriptionSync';

/** A sibling of the navigator, so that what these hooks subscribe to renders no screen. */
export function HouseholdEffects() {
  useAutomaticReconciliation();
  useNotificationNavigation();
  useSubscriptionSync();
  return null;
}
