/** Writing one key is atomic; writing several is not. A value must stay under about 2 MB. */
export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Keys match `[\w.-]+` and a value must stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
