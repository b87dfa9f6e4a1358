/** Neither method throws. Messages must not contain what users typed. */
export interface CrashReporter {
  recordError(error: unknown): void;
  logMessage(message: string): void;
}
