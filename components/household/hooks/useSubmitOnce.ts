import { useRef } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { useToast } from '@/components/ui/hooks/useToast';

/**
 * Returns a function that validates the form and calls `saveRecord`, which resolves with whether it
 * saved. After one success it does nothing, since buttons still receive taps while a route closes.
 */
export function useSubmitOnce<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
) {
  const showToast = useToast();
  const isLocked = useRef(false);

  return async function submitOnce(saveRecord: (output: Output) => Promise<boolean>) {
    await handleSubmit(
      async (output) => {
        if (isLocked.current) return;
        isLocked.current = true;
        let isSaved = false;
        try {
          isSaved = await saveRecord(output);
        } finally {
          isLocked.current = isSaved;
        }
      },
      // The field with the error may be scrolled out of view.
      () => showToast({ message: 'Not saved yet. Check what is marked in red.' }),
    )();
  };
}
