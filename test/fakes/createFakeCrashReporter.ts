/** A `CrashReporter` that keeps what it receives. */
export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  const messages: string[] = [];

  return {
    errors,
    messages,
    recordError: (error: unknown) => void errors.push(error),
    logMessage: (message: string) => void messages.push(message),
  };
}
