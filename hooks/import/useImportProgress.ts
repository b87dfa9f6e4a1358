import { useMemo } from 'react';

import { useHousehold } from '@/hooks/useHousehold';
import { calculateImportProgress } from '@/lib/transfer/calculateImportProgress';

/** Returns null when the queue holds no import. */
export function useImportProgress() {
  const pendingMutations = useHousehold((state) => state.pendingMutations);
  return useMemo(() => calculateImportProgress(pendingMutations), [pendingMutations]);
}
