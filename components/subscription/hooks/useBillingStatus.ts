import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { BillingStatus } from '@/lib/services/Billing';

export type BillingQuery = BillingStatus | { state: 'loading' | 'failed' };

export function useBillingStatus(): { query: BillingQuery; reloadStatus(): Promise<void> } {
  const { billing } = useServices();
  const [query, setQuery] = useState<BillingQuery>({ state: 'loading' });

  const reloadStatus = useCallback(
    () => billing.getStatus().then(setQuery, () => setQuery({ state: 'failed' })),
    [billing],
  );
  useEffect(() => {
    void reloadStatus();
    return billing.onChange(setQuery);
  }, [billing, reloadStatus]);

  return { query, reloadStatus };
}
