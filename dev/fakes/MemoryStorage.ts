import type { KeyValueStorage, SecureStorage } from '../../src/services/storage/interfaces';
import { Emitter } from './Emitter';

/** Subscribers are called after each change. */
export abstract class MemoryStorage extends Emitter {
  readonly entries = new Map<string, string>();
  /** Simulates a full disk. */
  isRefusingWrites = false;
  protected abstract readonly maxValueLength: number;

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isRefusingWrites) throw new Error(`Cannot write key ${key}: isRefusingWrites is set`);
    if (value.length > this.maxValueLength) {
      throw new Error(`Key ${key} has ${value.length} characters; limit ${this.maxValueLength}`);
    }
    this.entries.set(key, value);
    this.emit();
  }
}

export class MemoryKeyValueStorage extends MemoryStorage implements KeyValueStorage {
  protected readonly maxValueLength = 2 * 1024 * 1024;

  async listKeys(): Promise<readonly string[]> {
    return [...this.entries.keys()];
  }

  async getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return keys.map((key) => this.entries.get(key) ?? null);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
    this.emit();
  }
}

export class MemorySecureStorage extends MemoryStorage implements SecureStorage {
  protected readonly maxValueLength = 2048;

  override async setItem(key: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Secure storage key ${key} must match [\\w.-]+`);
    await super.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
    this.emit();
  }
}
