import { useCallback } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { usePreference } from '@/hooks/usePreference';
import type { Freezer } from '@/lib/domain/records/freezer';

/** The form starts at the last location, unless that is outside the `freezer` on screen. */
export function useAddItem(freezer: Freezer | null): () => void {
  const openForm = useOpenForm();
  const lastLocation = usePreference('lastLocation');
  const freezerId = freezer?.id === lastLocation?.freezer_id ? undefined : freezer?.id;

  return useCallback(
    () => openForm({ pathname: '/items/new', params: freezerId ? { freezerId } : {} }),
    [openForm, freezerId],
  );
}
