import { useState } from 'react';

import { useCheckSubscription } from '@/components/subscription/hooks/useCheckSubscription';
import { BACKEND_ERROR_MESSAGES } from '@/constants/backendErrorMessages';
import { useHousehold } from '@/hooks/useHousehold';
import { useServices } from '@/hooks/useServices';
import type { PurchaseProof } from '@/lib/domain/callables';
import { getErrorReason } from '@/lib/services/BackendError';

type PurchaseAction = 'subscribe' | 'restore';

const STORE_FAILURE_MESSAGE = 'The store couldn’t finish that. Try again in a moment.';
const NOTHING_TO_RESTORE_MESSAGE = 'This store account has no Rimfrost subscription to restore.';
const UNCONFIRMED_MESSAGE =
  'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore purchases to try again.';

export function usePurchase() {
  const { billing, crashReporter } = useServices();
  const householdId = useHousehold((state) => state.household.id);
  const checkSubscription = useCheckSubscription();
  const [pendingAction, setPendingAction] = useState<PurchaseAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function requestPurchase(action: PurchaseAction): Promise<PurchaseProof | null> {
    if (action === 'restore') return billing.restorePurchases();
    // A purchase that the server has not confirmed yet must not be paid for twice.
    const status = await billing.getStatus();
    return status.state === 'active' ? status.purchase : billing.purchaseSubscription(householdId);
  }

  /** Resolves with the message to show, if any. */
  async function verifyPurchase(purchase: PurchaseProof): Promise<string | null> {
    try {
      await checkSubscription(purchase);
      return null;
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'unknown') crashReporter.recordError(error);
      const isRefused = reason === 'purchaseNotValid' || reason === 'purchaseInUse';
      return isRefused ? BACKEND_ERROR_MESSAGES[reason] : UNCONFIRMED_MESSAGE;
    }
  }

  async function runAction(action: PurchaseAction): Promise<void> {
    setPendingAction(action);
    setErrorMessage(null);
    try {
      const purchase = await requestPurchase(action);
      if (purchase) setErrorMessage(await verifyPurchase(purchase));
      else if (action === 'restore') setErrorMessage(NOTHING_TO_RESTORE_MESSAGE);
    } catch (error) {
      crashReporter.recordError(error);
      setErrorMessage(STORE_FAILURE_MESSAGE);
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, errorMessage, runAction };
}
