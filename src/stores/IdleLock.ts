import { MINUTE_MS } from '@lidmark/domain';
import type { AppServices } from '../services/AppServices';
import type { Unsubscribe } from '../services/device/interfaces';
import { isSharedDevice, type SessionStore } from './sessionStore';

export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns a shared device to its name picker after `IDLE_TIMEOUT_MS` without a touch. */
export class IdleLock {
  private lastActivityAt = 0;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: SessionStore,
    private readonly services: Pick<AppServices, 'lifecycle' | 'getCurrentTime'>,
  ) {}

  start(): Unsubscribe {
    this.recordActivity();
    const unsubscribeSession = this.session.subscribe((state, previousState) => {
      if (state.activeUserId !== previousState.activeUserId) this.recordActivity();
    });
    const unsubscribeLifecycle = this.services.lifecycle.subscribe((isForeground) => {
      if (isForeground) this.resumeTimeout();
    });
    return () => {
      clearTimeout(this.timeoutId);
      unsubscribeSession();
      unsubscribeLifecycle();
    };
  }

  recordActivity(): void {
    this.lastActivityAt = this.services.getCurrentTime();
    this.scheduleLock(IDLE_TIMEOUT_MS);
  }

  /** Timers stop in the background, so the clock decides. A clock that was set back locks too. */
  private resumeTimeout(): void {
    const idleMs = this.services.getCurrentTime() - this.lastActivityAt;
    if (idleMs < 0 || idleMs >= IDLE_TIMEOUT_MS) this.lockSharedDevice();
    else this.scheduleLock(IDLE_TIMEOUT_MS - idleMs);
  }

  private scheduleLock(delayMs: number): void {
    clearTimeout(this.timeoutId);
    if (!this.isLockable()) return;
    this.timeoutId = setTimeout(() => this.lockSharedDevice(), delayMs);
  }

  private isLockable(): boolean {
    const state = this.session.getState();
    return isSharedDevice(state) && state.activeUserId !== null;
  }

  private lockSharedDevice(): void {
    if (!this.isLockable()) return;
    // A shared device always starts locked, so a refused write changes nothing.
    this.session
      .getState()
      .lockDevice()
      .catch(() => undefined);
  }
}
