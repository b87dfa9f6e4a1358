import { useStore } from 'zustand';

import { AppContext, useRequiredContext } from '@/hooks/contexts';
import { getLocalDate } from '@/lib/domain/dates';

/** Renders again when the selection changes. The time advances each minute and on resuming. */
export function useTime<Selection>(select: (now: number) => Selection): Selection {
  return useStore(useRequiredContext(AppContext).timeStore, ({ now }) => select(now));
}

export function useNow(): number {
  return useTime((now) => now);
}

export function useToday(): string {
  return useTime(getLocalDate);
}
