import { useEffect, useEffectEvent, useState } from 'react';

import { useHouseholdClient } from '@/hooks/useHousehold';
import { useReconnectionEffect } from '@/hooks/useReconnectionEffect';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { getRecipeClient, type RecipeClient } from '@/lib/recipes/getRecipeClient';
import type { BackendErrorReason } from '@/lib/services/BackendError';

type RecipeQuery<Data> =
  { status: 'loading' | 'offline' | 'failed' } | { status: 'loaded'; data: Data };

/** Calls `loadData` again when `queryKey` changes, on `retryQuery`, and on reconnection. */
export function useRecipeQuery<Data>(
  queryKey: string,
  loadData: (client: RecipeClient) => Promise<Data>,
): { query: RecipeQuery<Data>; retryQuery: () => void } {
  const { backend } = useServices();
  const { store, synchronize } = useHouseholdClient();
  const runRequest = useRequest();
  const [result, setResult] = useState<{ queryKey: string; query: RecipeQuery<Data> } | null>(null);
  const query = result?.queryKey === queryKey ? result.query : ({ status: 'loading' } as const);
  const startLoading = useEffectEvent(() => loadData(getRecipeClient(backend)));

  useEffect(() => {
    if (query.status !== 'loading') return;
    let isCurrent = true;
    function settleQuery(settledQuery: RecipeQuery<Data>) {
      if (isCurrent) setResult({ queryKey, query: settledQuery });
    }

    async function settleFailure(reason: BackendErrorReason) {
      // A server error also has the reason `offline`; a sync shows whether the device is.
      if (reason === 'offline') await synchronize();
      const isOffline = reason === 'offline' && store.getState().isOffline;
      settleQuery({ status: isOffline ? 'offline' : 'failed' });
    }

    const request = startLoading();
    void runRequest(
      async () => settleQuery({ status: 'loaded', data: await request }),
      (_, reason) => void settleFailure(reason),
    );
    return () => {
      isCurrent = false;
    };
  }, [query.status, queryKey, runRequest, store, synchronize]);

  useReconnectionEffect(() => {
    if (query.status === 'offline') setResult(null);
  });

  return { query, retryQuery: () => setResult(null) };
}
