import type { AppServices } from '../AppServices';
import type { Unsubscribe } from '../device/interfaces';

const POLL_INTERVAL_MS = 10_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
function calculateRetryDelay(failureCount: number): number {
  const ceiling = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

/** Decides when sync cycles run, and runs one at a time. */
export class SyncScheduler {
  private isStarted = false;
  private isForeground = true;
  private failureCount = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private latestCycle: Promise<void> = Promise.resolve();
  private hasWaitingCycle = false;

  /** `runCycle` resolves to whether it succeeded, and never rejects. */
  constructor(private readonly runCycle: () => Promise<boolean>) {}

  /** Syncs at once, on reconnect, on foreground and on an interval. */
  start({ network, lifecycle }: Pick<AppServices, 'network' | 'lifecycle'>): Unsubscribe {
    this.isStarted = true;
    const unsubscribeNetwork = network.subscribe(() => this.requestSync());
    const unsubscribeLifecycle = lifecycle.subscribe((isForeground) => {
      this.isForeground = isForeground;
      if (isForeground) this.requestSync();
      else clearTimeout(this.timeoutId);
    });
    this.requestSync();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timeoutId);
      unsubscribeNetwork();
      unsubscribeLifecycle();
    };
  }

  /** Does nothing until `start`. */
  requestSync(): void {
    if (this.isStarted) void this.syncNow();
  }

  /** Resolves after a cycle that began after the call. */
  syncNow(): Promise<void> {
    if (!this.hasWaitingCycle) {
      this.hasWaitingCycle = true;
      this.latestCycle = this.latestCycle.then(async () => {
        this.hasWaitingCycle = false;
        clearTimeout(this.timeoutId);
        this.failureCount = (await this.runCycle()) ? 0 : this.failureCount + 1;
        this.scheduleNextCycle();
      });
    }
    return this.latestCycle;
  }

  private scheduleNextCycle(): void {
    if (!this.isStarted || !this.isForeground) return;
    const delayMs =
      this.failureCount === 0 ? POLL_INTERVAL_MS : calculateRetryDelay(this.failureCount);
    this.timeoutId = setTimeout(() => this.requestSync(), delayMs);
  }
}
