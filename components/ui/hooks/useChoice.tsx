import { useCallback } from 'react';

import { ChoiceSheet, type ChoiceOptions } from '@/components/ui/ChoiceSheet';
import { useOpenDialog } from '@/components/ui/hooks/useOpenDialog';

/** Returns a stable function that resolves to the chosen option's value, or null on dismissal. */
export function useChoice() {
  const openDialog = useOpenDialog();

  return useCallback(
    <const Value,>(options: ChoiceOptions<Value>) =>
      openDialog<Value>((resolve) => <ChoiceSheet {...options} onResolve={resolve} />),
    [openDialog],
  );
}
