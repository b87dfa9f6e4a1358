/** A `Clock` that can be set, and that runs at real speed in between. */
export function createFakeClock(startTime = Date.now()) {
  let offsetMs = startTime - Date.now();

  return {
    getTime: () => Date.now() + offsetMs,
    setTime(time: number): void {
      offsetMs = time - Date.now();
    },
    advanceTime(durationMs: number): void {
      offsetMs += durationMs;
    },
  };
}
