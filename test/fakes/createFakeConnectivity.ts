/** A `Connectivity` that reports what the test sets. It blocks no request itself. */
export function createFakeConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  return {
    onChange(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean): void {
      isConnected = value;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
