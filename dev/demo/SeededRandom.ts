/** A repeatable sequence from a 32-bit linear congruential generator. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.drawInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }

  drawBytes(byteCount: number): Uint8Array {
    return new Uint8Array(byteCount).map(() => this.drawInteger(0, 255));
  }

  /** Returns a version 4 UUID. */
  drawId(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.drawInteger(0, 15).toString(16),
    );
  }
}
