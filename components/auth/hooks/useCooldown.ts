import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Returns the whole seconds left of a cooldown that began at `startedAt`; 0 when there is none. */
export function useCooldown(startedAt: number | null, durationSeconds: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  const elapsedSeconds = startedAt === null ? Infinity : Math.max(0, now - startedAt) / 1000;
  const secondsLeft = Math.max(0, Math.ceil(durationSeconds - elapsedSeconds));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNow(clock.getTime()), 1000);
    return () => clearInterval(interval);
  }, [clock, isRunning]);

  return secondsLeft;
}
