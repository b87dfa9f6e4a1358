import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useHouseholdClient } from '@/hooks/useHousehold';
import { useTheme } from '@/hooks/useTheme';

/** Returns a list's `refreshControl`, which syncs on a pull. */
export function useRefreshControl() {
  const householdClient = useHouseholdClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshHousehold() {
    setIsRefreshing(true);
    await householdClient.synchronize();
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
