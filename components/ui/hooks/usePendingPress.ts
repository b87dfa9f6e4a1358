import { useRef, useState } from 'react';

/** Ignores further presses until the promise returned by `onPress`, if any, has settled. */
export function usePendingPress(onPress: () => unknown) {
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second press through before the next render.
  const isPendingRef = useRef(false);

  async function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, handlePress };
}
