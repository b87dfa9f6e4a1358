import { useNotificationNavigation } from '@/components/notifications/hooks/useNotificationNavigation';
import { useNotificationReconciliation } from '@/components/notifications/hooks/useNotificationReconciliation';
import { useSubscriptionSync } from '@/components/subscription/hooks/useSubscriptionSync';

/** A sibling of the navigator, so that what these hooks subscribe to renders no screen. */
export function HouseholdEffects() {
  useNotificationReconciliation();
  useNotificationNavigation();
  useSubscriptionSync();
  return null;
}
