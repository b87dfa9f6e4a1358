import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useHouseholdClient } from '@/hooks/useHousehold';
import { useRequest } from '@/hooks/useRequest';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';

/** Returns a list's `refreshControl`, which syncs the records and rereads the membership. */
export function useRefreshControl() {
  const householdClient = useHouseholdClient();
  const session = useSession();
  const runRequest = useRequest();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHousehold() {
    setIsRefreshing(true);
    // A failure needs no message, because the sync shows the offline banner.
    await Promise.all([householdClient.synchronize(), runRequest(session.refreshUser, () => {})]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshHousehold}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
