import { DomainError } from '@lidmark/domain';

interface KeyState {
  runningCount: number;
  /** In order of arrival. Calling one hands it the permit of a task that has ended. */
  waiters: Set<() => void>;
}

/** Runs at most `permitCount` tasks of each key at a time, in order of arrival. */
export class KeyedSemaphore {
  private readonly stateByKey = new Map<string, KeyState>();

  constructor(
    private readonly permitCount: number,
    private readonly timeoutMs: number,
  ) {}

  /** Throws `unavailable`, without running `task`, after `timeoutMs` without a permit. */
  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const state = this.stateByKey.get(key) ?? { runningCount: 0, waiters: new Set() };
    this.stateByKey.set(key, state);
    if (state.runningCount < this.permitCount) state.runningCount += 1;
    else await this.waitForPermit(key, state);

    try {
      return await task();
    } finally {
      const [grantPermit] = state.waiters;
      if (grantPermit) grantPermit();
      else state.runningCount -= 1;
      if (state.runningCount === 0) this.stateByKey.delete(key);
    }
  }

  private waitForPermit(key: string, { waiters }: KeyState): Promise<void> {
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => {
        waiters.delete(grantPermit);
        const message = `Waiting for earlier tasks of ${key} timed out after ${this.timeoutMs} ms`;
        reject(new DomainError('unavailable', message));
      }, this.timeoutMs);

      function grantPermit(): void {
        clearTimeout(timeoutId);
        waiters.delete(grantPermit);
        resolve();
      }
      waiters.add(grantPermit);
    });
  }
}
