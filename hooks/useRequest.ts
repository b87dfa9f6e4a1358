import { useCallback } from 'react';

import { BACKEND_ERROR_MESSAGES } from '@/constants/backendErrorMessages';
import { useServices } from '@/hooks/useServices';
import { type BackendErrorReason, getErrorReason } from '@/lib/services/BackendError';

/**
 * Returns a function that runs an action that needs the server, and resolves with whether it
 * succeeded. `onFailure` gets the text to show; a failure without a known cause is also reported.
 */
export function useRequest() {
  const { crashReporter } = useServices();

  return useCallback(
    async (
      sendRequest: () => Promise<unknown>,
      onFailure: (message: string, reason: BackendErrorReason) => void,
    ): Promise<boolean> => {
      try {
        await sendRequest();
        return true;
      } catch (error) {
        const reason = getErrorReason(error);
        if (reason === 'unknown') crashReporter.recordError(error);
        onFailure(BACKEND_ERROR_MESSAGES[reason], reason);
        return false;
      }
    },
    [crashReporter],
  );
}
