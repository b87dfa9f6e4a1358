import { type BackendErrorReason, getErrorReason } from '@/lib/services/BackendError';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SyncSteps {
  /** Does one unit of work. Resolves with false when there was none. */
  runStep(): Promise<boolean>;
  /** `isRepeated` is true when the attempt before this one failed for the same reason. */
  onFailure(error: unknown, isRepeated: boolean): void;
}

/** Runs steps one at a time until none is left, and retries after a failure without a limit. */
export class SyncLoop {
  private currentRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private lastFailureReason: BackendErrorReason | null = null;
  private isWakePending = false;
  private isStopped = false;

  constructor(private readonly steps: SyncSteps) {}

  /** Resolves when the loop is idle or an attempt has failed, and never rejects. */
  wake(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.isWakePending = true;
    // Starting in a later microtask makes a wake from inside the first step join this run.
    this.currentRun ??= Promise.resolve().then(() => this.runUntilIdle());
    return this.currentRun;
  }

  resetBackoff(): void {
    this.failureCount = 0;
    this.lastFailureReason = null;
  }

  /** A step that is waiting for the network is not waited for. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runUntilIdle(): Promise<void> {
    try {
      let hasWorked = true;
      while ((hasWorked || this.isWakePending) && !this.isStopped) {
        this.isWakePending = false;
        hasWorked = await this.steps.runStep();
      }
      this.resetBackoff();
      this.currentRun = null;
    } catch (error) {
      this.currentRun = null;
      if (!this.isStopped) this.scheduleRetry(error);
    }
  }

  private scheduleRetry(error: unknown): void {
    // A wake during the failed attempt may mean that the connection has just returned.
    const exponent = this.isWakePending ? 0 : this.failureCount;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** exponent, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.wake(), delayMs);
    this.failureCount += 1;

    const reason = getErrorReason(error);
    const isRepeated = reason === this.lastFailureReason;
    this.lastFailureReason = reason;
    this.steps.onFailure(error, isRepeated);
  }
}
