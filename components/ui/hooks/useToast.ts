import { createContext, useContext } from 'react';

import type { LabeledAction } from '@/components/ui/Button';

export type ToastOptions = { message: string; action?: LabeledAction };

export const ShowToastContext = createContext<((options: ToastOptions) => void) | null>(null);

/** Returns a stable function that shows a toast, replacing the current one. */
export function useToast() {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor');
  return showToast;
}
