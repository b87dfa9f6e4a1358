import { useNotificationNavigation } from '@/components/notifications/hooks/useNotificationNavigation';
import { useNotificationReconciliation } from '@/components/notifications/hooks/useNotificationReconciliation';

/** A sibling of the navigator, so that what these hooks subscribe to renders no screen. */
export function HouseholdEffects() {
  useNotificationReconciliation();
  useNotificationNavigation();
  return null;
}
