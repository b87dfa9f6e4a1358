import { type Href, router } from 'expo-router';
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

/** Returns a function that opens a form route, or the paywall in read-only mode. */
export function useOpenForm(): (href: Href) => void {
  const checkWriteAccess = useWriteGuard();
  return useCallback(
    (href) => {
      if (checkWriteAccess()) router.navigate(href);
    },
    [checkWriteAccess],
  );
}
