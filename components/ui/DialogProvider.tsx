import { useIsFocused } from 'expo-router';
import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { OpenDialogContext, type RenderDialog } from '@/components/ui/hooks/useOpenDialog';

type Dialog = { id: number; content: ReactNode; dismiss: () => void };

const ActiveDialogContext = createContext<Dialog | null>(null);

/** Holds one dialog at a time: opening another resolves the previous one as dismissed. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const lastDialogId = useRef(0);
  const dismissLastDialog = useRef<(() => void) | null>(null);

  const openDialog = useCallback(<Result,>(renderDialog: RenderDialog<Result>) => {
    dismissLastDialog.current?.();
    const id = ++lastDialogId.current;

    return new Promise<Result | null>((resolve) => {
      function closeDialog(result: Result | null) {
        setDialog((current) => (current?.id === id ? null : current));
        resolve(result);
      }
      dismissLastDialog.current = () => resolve(null);
      setDialog({ id, content: renderDialog(closeDialog), dismiss: () => closeDialog(null) });
    });
  }, []);

  return (
    <OpenDialogContext value={openDialog}>
      <ActiveDialogContext value={dialog}>{children}</ActiveDialogContext>
    </OpenDialogContext>
  );
}

/** Every route has a host; the focused one shows the dialog. */
export function DialogHost() {
  const dialog = useContext(ActiveDialogContext);
  const isFocused = useIsFocused();
  const dismissDialog = useEffectEvent(() => dialog?.dismiss());

  // A swipe or a notification can leave the route while its dialog is open.
  useEffect(() => {
    if (isFocused) return () => dismissDialog();
  }, [isFocused]);

  return dialog && isFocused ? <Fragment key={dialog.id}>{dialog.content}</Fragment> : null;
}
