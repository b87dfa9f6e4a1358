import { createStore } from 'zustand/vanilla';

import type { PurchaseProof } from '@/lib/domain/callables';
import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import type { Billing, BillingStatus, SubscriptionOffer } from '@/lib/services/Billing';

export type AccountState = 'none' | 'active' | 'expired';
export type StoreBehavior = 'normal' | 'slow' | 'failing' | 'cancelling' | 'unavailable';

const OFFER: SubscriptionOffer = {
  title: 'Rimfrost Household',
  formattedPrice: '29 kr',
  period: 'month',
};
const SUBSCRIPTION_DURATION_MS = 30 * MILLISECONDS_PER_DAY;
const SLOW_RESPONSE_MS = 4000;

/** A store account in memory. Only the server in dev/functions/ accepts its tokens. */
export function createSandboxBilling(createId: () => string) {
  const store = createStore<{ status: BillingStatus; behavior: StoreBehavior }>(() => ({
    status: { state: 'none', offer: OFFER },
    behavior: 'normal',
  }));

  function setAccountState(state: AccountState): void {
    const token = `sandbox:${createId()}:${Date.now() + SUBSCRIPTION_DURATION_MS}`;
    store.setState({
      status:
        state === 'active'
          ? { state, offer: OFFER, purchase: { store: 'app_store', token } }
          : { state, offer: OFFER },
    });
  }

  function getPurchase(): PurchaseProof | null {
    const { status } = store.getState();
    return status.state === 'active' ? status.purchase : null;
  }

  async function simulateRequest(): Promise<StoreBehavior> {
    const { behavior } = store.getState();
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (behavior === 'failing') throw new Error('The sandbox store has behavior failing');
    return behavior;
  }

  const billing: Billing = {
    async getStatus() {
      const behavior = await simulateRequest();
      return behavior === 'unavailable' ? { state: 'unavailable' } : store.getState().status;
    },
    async purchaseSubscription() {
      if ((await simulateRequest()) === 'cancelling') return null;
      setAccountState('active');
      return getPurchase();
    },
    async restorePurchases() {
      await simulateRequest();
      return getPurchase();
    },
    onChange: (listener) =>
      store.subscribe(({ status }, previous) => {
        if (status !== previous.status) listener(status);
      }),
  };

  return {
    ...billing,
    store,
    setAccountState,
    setBehavior: (behavior: StoreBehavior) => store.setState({ behavior }),
  };
}

export type SandboxBilling = ReturnType<typeof createSandboxBilling>;
