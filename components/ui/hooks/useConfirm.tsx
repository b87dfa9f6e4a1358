import { useCallback } from 'react';

import { ConfirmSheet, type ConfirmOptions } from '@/components/ui/ConfirmSheet';
import { useOpenDialog } from '@/components/ui/hooks/useOpenDialog';

/** Returns a stable function that asks in a sheet and resolves to true only on confirmation. */
export function useConfirm() {
  const openDialog = useOpenDialog();

  return useCallback(
    async (options: ConfirmOptions) => {
      const result = await openDialog<boolean>((resolve) => (
        <ConfirmSheet {...options} onResolve={resolve} />
      ));
      return result === true;
    },
    [openDialog],
  );
}
