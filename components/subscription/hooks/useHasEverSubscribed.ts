import { useHousehold } from '@/hooks/useHousehold';

export function useHasEverSubscribed(): boolean {
  return useHousehold((state) => state.household.subscription_expires_at !== null);
}
