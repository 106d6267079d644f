import type { Unsubscribe } from '../../src/services/device/interfaces';

export class Emitter<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** An arrow function, so that it can be passed to `useSyncExternalStore` unbound. */
  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
