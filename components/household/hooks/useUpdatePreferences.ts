import { useCallback } from 'react';

import { useToast } from '@/components/ui/hooks/useToast';
import { REJECTION_MESSAGES } from '@/constants/rejectionMessages';
import { usePreferencesStore } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import type { Preferences } from '@/lib/preferences/createPreferencesStore';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const preferencesStore = usePreferencesStore();
  const { crashReporter } = useServices();
  const showToast = useToast();

  return useCallback(
    (changes) => {
      preferencesStore
        .getState()
        .updatePreferences(changes)
        .catch((error: unknown) => {
          crashReporter.recordError(error);
          showToast({ message: REJECTION_MESSAGES.storageFailed });
        });
    },
    [preferencesStore, crashReporter, showToast],
  );
}
