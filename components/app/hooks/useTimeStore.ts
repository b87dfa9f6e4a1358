import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import type { Clock } from '@/lib/services/Services';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Advances at the start of each minute, so that "today" changes at local midnight. */
export function useTimeStore(clock: Clock) {
  const [timeStore] = useState(() => createStore(() => ({ now: clock.getTime() })));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick() {
      const delay = MILLISECONDS_PER_MINUTE - (clock.getTime() % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(() => {
        timeStore.setState({ now: clock.getTime() });
        scheduleTick();
      }, delay);
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [clock, timeStore]);

  // Timers do not run in the background.
  useForegroundEffect(() => timeStore.setState({ now: clock.getTime() }));

  return timeStore;
}
