import { memo, type ReactNode } from 'react';

type PausableRenderProps = { isPaused: boolean; children: ReactNode };

/** Keeps showing its previous children while `isPaused`, without rendering them again. */
export const PausableRender = memo(
  function PausableRender({ children }: PausableRenderProps) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isPaused,
);
