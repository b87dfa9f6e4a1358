import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ShowToastContext, type ToastOptions } from '@/components/ui/hooks/useToast';

export type ActiveToast = ToastOptions & { dismiss: () => void };

export const ActiveToastContext = createContext<ActiveToast | null>(null);

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Holds the toast above the navigator, so that it outlives the route that raised it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ActiveToast | null>(null);

  const showToast = useCallback((options: ToastOptions) => {
    AccessibilityInfo.announceForAccessibility(options.message);
    setToast({ ...options, dismiss: () => setToast(null) });
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toast.dismiss, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ShowToastContext>
  );
}
