/** Every write replaces one value atomically. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns `[key, value]` for each key that starts with `keyPrefix`. */
  getItemsByPrefix(keyPrefix: string): Promise<[string, string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The phone's keychain. Keys hold only letters, digits, `.`, `-` and `_`. */
export type SecretStorage = Omit<KeyValueStorage, 'getItemsByPrefix'>;
