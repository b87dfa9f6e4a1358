import { type Href, router } from 'expo-router';
import { useCallback } from 'react';

import { useWriteGuard } from '@/components/household/hooks/useWriteGuard';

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
