import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useHousehold, useHouseholdClient } from '@/hooks/useHousehold';

/** What a screen shows until the household's records have loaded. */
export function HouseholdLoadingState() {
  const householdClient = useHouseholdClient();
  const isOffline = useHousehold((state) => state.isOffline);

  if (!isOffline) return <SkeletonRows />;
  return (
    <ErrorState
      icon="cloud-offline-outline"
      title="Can’t reach your freezers"
      message="The first download needs a connection. After that, Rimfrost works offline."
      onRetry={() => householdClient.synchronize()}
    />
  );
}
