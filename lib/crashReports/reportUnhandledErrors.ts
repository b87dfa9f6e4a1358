import type { CrashReporter } from '@/lib/services/CrashReporter';

/** React Native's types leave Hermes's methods out. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
    onHandled(id: number): void;
  }): void;
};

/** The time that the reporter gets to store a fatal error before the process ends. */
const FATAL_ERROR_DELAY_MS = 500;

/** Reports uncaught exceptions and unhandled rejections. A fatal error still ends the app. */
export function reportUnhandledErrors(crashReporter: CrashReporter): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    crashReporter.recordError(error);
    setTimeout(() => handleByDefault(error, isFatal), isFatal ? FATAL_ERROR_DELAY_MS : 0);
  });

  // React Native tracks rejections only in development builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, rejection) => crashReporter.recordError(rejection),
    onHandled: () => undefined,
  });
}
