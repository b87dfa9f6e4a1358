import { useHousehold } from '@/hooks/useHousehold';
import { useNow, useTime } from '@/hooks/useTime';
import { type Entitlement, getEntitlement } from '@/lib/domain/getEntitlement';

/** The server's refusal counts too, since the device clock can be behind. */
export function useIsReadOnly(): boolean {
  const household = useHousehold((state) => state.household);
  const isQueuePaused = useHousehold((state) => state.isQueuePaused);
  const hasExpired = useTime((now) => getEntitlement(household, now).status === 'expired');
  return hasExpired || isQueuePaused;
}

export function useEntitlement(): Entitlement {
  const household = useHousehold((state) => state.household);
  const now = useNow();
  return useIsReadOnly() ? { status: 'expired' } : getEntitlement(household, now);
}
