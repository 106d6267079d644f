/** Follows the system clock, or Jest's fake one, at an adjustable offset. */
export class FakeClock {
  private offsetMs = 0;

  constructor(startTime?: number) {
    if (startTime !== undefined) this.setTime(startTime);
  }

  readonly getCurrentTime = (): number => Date.now() + this.offsetMs;

  setTime(time: number): void {
    this.offsetMs = time - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
