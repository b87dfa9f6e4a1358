import { router } from 'expo-router';
import { useCallback } from 'react';

import { useIsReadOnly } from '@/hooks/useEntitlement';

/** Returns a check to make before an edit starts. In read-only mode it opens the paywall. */
export function useWriteGuard(): () => boolean {
  const isReadOnly = useIsReadOnly();
  return useCallback(() => {
    if (isReadOnly) router.navigate('/paywall');
    return !isReadOnly;
  }, [isReadOnly]);
}
