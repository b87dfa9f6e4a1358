import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { PurchaseProof } from '@/lib/domain/callables';

/**
 * Returns a function that has the server verify `purchase`, or with null recheck the household's
 * own. It resolves once the household shows the result, and rejects with a `BackendError`.
 */
export function useCheckSubscription(): (purchase: PurchaseProof | null) => Promise<void> {
  const { backend } = useServices();
  const session = useSession();

  return useCallback(
    async (purchase) => {
      await backend.callFunction('checkSubscription', { purchase });
      await session.refreshUser();
    },
    [backend, session],
  );
}
