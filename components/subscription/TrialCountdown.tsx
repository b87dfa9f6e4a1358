import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';

const COUNTDOWN_DAYS = 7;

/** Renders nothing outside the trial's last week. */
export function TrialCountdown() {
  const entitlement = useEntitlement();
  const { formatCount } = useFormatter();
  if (entitlement.status !== 'trial' || entitlement.daysLeft > COUNTDOWN_DAYS) return null;

  return (
    <Banner
      size="compact"
      icon="time-outline"
      message={`${formatCount(entitlement.daysLeft, 'day')} left of your trial`}
      action={{ label: 'Subscribe', onPress: () => router.navigate('/paywall') }}
    />
  );
}
