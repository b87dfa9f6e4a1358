import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useCheckSubscription } from '@/components/subscription/hooks/useCheckSubscription';
import { useHasEverSubscribed } from '@/components/subscription/hooks/useHasEverSubscribed';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useHouseholdClient } from '@/hooks/useHousehold';
import { useReconnectionEffect } from '@/hooks/useReconnectionEffect';
import { useServices } from '@/hooks/useServices';
import { getErrorReason } from '@/lib/services/BackendError';
import type { BillingStatus } from '@/lib/services/Billing';

/**
 * Keeps the server's subscription in step with the store, and opens the paywall when the household
 * becomes read-only. The store keeps a purchase whose check failed, so a later attempt finds it.
 */
export function useSubscriptionSync(): void {
  const { billing, crashReporter } = useServices();
  const checkSubscription = useCheckSubscription();
  const { status } = useEntitlement();
  const hasEverSubscribed = useHasEverSubscribed();
  const { store } = useHouseholdClient();
  const hasLapsed = status === 'expired' && hasEverSubscribed;

  function reportError(error: unknown): void {
    if (getErrorReason(error) === 'unknown') crashReporter.recordError(error);
  }

  function checkBillingStatus(billingStatus: BillingStatus): Promise<void> {
    return checkSubscription(billingStatus.state === 'active' ? billingStatus.purchase : null);
  }

  async function recoverSubscription(): Promise<void> {
    if (status === 'active' || store.getState().isOffline) return;
    try {
      const billingStatus = await billing.getStatus();
      if (billingStatus.state === 'active' || hasLapsed) await checkBillingStatus(billingStatus);
    } catch (error) {
      reportError(error);
    }
  }

  const handleBillingChange = useEffectEvent((billingStatus: BillingStatus) => {
    checkBillingStatus(billingStatus).catch(reportError);
  });
  useEffect(() => billing.onChange((next) => handleBillingChange(next)), [billing]);

  useForegroundEffect(() => void recoverSubscription());
  useReconnectionEffect(() => void recoverSubscription());

  const handleAccessChange = useEffectEvent(async (isCurrent: () => boolean) => {
    const recovery = recoverSubscription();
    // A subscription that only looks expired, before a renewal is known, must not show a paywall.
    if (hasLapsed) await recovery;
    if (status === 'expired' && isCurrent()) router.navigate('/paywall');
  });
  useEffect(() => {
    let isCurrent = true;
    void handleAccessChange(() => isCurrent);
    return () => {
      isCurrent = false;
    };
  }, [status]);
}
