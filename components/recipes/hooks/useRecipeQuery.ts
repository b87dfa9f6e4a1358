import { useEffect, useEffectEvent, useState } from 'react';

import { useHouseholdClient } from '@/hooks/useHousehold';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { getRecipeClient, type RecipeClient } from '@/lib/recipes/getRecipeClient';

export type RecipeQuery<Data> =
  { status: 'loading' | 'offline' | 'failed' } | { status: 'loaded'; data: Data };

/** Calls `loadData` again when `queryKey` changes, on `retry`, and when the connection returns. */
export function useRecipeQuery<Data>(
  queryKey: string,
  loadData: (client: RecipeClient) => Promise<Data>,
): { query: RecipeQuery<Data>; retry: () => void } {
  const { backend } = useServices();
  const { store } = useHouseholdClient();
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

    const request = startLoading();
    void runRequest(
      async () => settleQuery({ status: 'loaded', data: await request }),
      (_, reason) => settleQuery({ status: reason === 'offline' ? 'offline' : 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [query.status, queryKey, runRequest]);

  useEffect(() => {
    if (query.status !== 'offline') return;
    return store.subscribe((state, previousState) => {
      if (previousState.isOffline && !state.isOffline) setResult(null);
    });
  }, [query.status, store]);

  return { query, retry: () => setResult(null) };
}
