import type { Backend } from '@/lib/services/Backend';
import type { Billing } from '@/lib/services/Billing';
import type { CrashReporter } from '@/lib/services/CrashReporter';
import type { FileTransfer } from '@/lib/services/FileTransfer';
import type { ReminderScheduler } from '@/lib/services/ReminderScheduler';

export type Unsubscribe = () => void;

/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state soon after subscribing, then every change. Unknown is connected. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

/** Everything that an entry point chooses for the app. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  clock: Clock;
  createId(): string;
  reminderScheduler: ReminderScheduler;
  billing: Billing;
  crashReporter: CrashReporter;
  fileTransfer: FileTransfer;
  legalLinks: { privacyPolicyUrl: string; termsUrl: string };
}
