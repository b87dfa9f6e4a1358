import { createContext, useContext, type ReactNode } from 'react';

/** Renders a sheet that calls `resolve` with its result, or with null when it is dismissed. */
export type RenderDialog<Result> = (resolve: (result: Result | null) => void) => ReactNode;

type OpenDialog = <Result>(renderDialog: RenderDialog<Result>) => Promise<Result | null>;

export const OpenDialogContext = createContext<OpenDialog | null>(null);

export function useOpenDialog(): OpenDialog {
  const openDialog = useContext(OpenDialogContext);
  if (!openDialog) throw new Error('useOpenDialog requires a UiProvider ancestor');
  return openDialog;
}
