import { router, usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/theme';
import { useIsReadOnly } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

/** The banners at the top of every screen that say why a change may not have reached the others. */
export function HouseholdBanner() {
  const { formatCount } = useFormatter();
  const pathname = usePathname();
  const isReadOnly = useIsReadOnly();
  const isOffline = useHousehold((state) => state.isOffline);
  const hasStorageFailure = useHousehold((state) => state.hasStorageFailure);
  const failedEditCount = useHousehold((state) => state.failedEdits.length);
  const bannerProps = { size: 'compact', isBold: true, style: styles.banner } as const;

  return (
    <>
      {isOffline && (
        <Banner
          {...bannerProps}
          tone="expiring"
          icon="cloud-offline-outline"
          message="Offline — changes will sync"
        />
      )}
      {hasStorageFailure && (
        <Banner
          {...bannerProps}
          tone="expired"
          icon="warning-outline"
          message="This phone can’t store changes. Free up some space."
        />
      )}
      {failedEditCount > 0 && pathname !== '/failed-edits' && (
        <Banner
          {...bannerProps}
          tone="expired"
          icon="alert-circle-outline"
          message={`${formatCount(failedEditCount, 'change')} couldn’t be saved`}
          action={{ label: 'Review', onPress: () => router.navigate('/failed-edits') }}
        />
      )}
      {isReadOnly && pathname !== '/paywall' && (
        <Banner
          {...bannerProps}
          isOnGradient
          icon="lock-closed-outline"
          message="Read-only"
          action={{ label: 'Subscribe to edit', onPress: () => router.navigate('/paywall') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.sm } });
