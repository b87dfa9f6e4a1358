import type { CrashReporter } from '@/lib/services/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error(error),
  logMessage: (message) => console.log(message),
};
