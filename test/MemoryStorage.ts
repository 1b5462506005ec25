import type { KeyValueStorage } from '@/services/platform/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  failsWrites = false;

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getItemsByPrefix(keyPrefix: string) {
    return [...this.items].filter(([key]) => key.startsWith(keyPrefix));
  }

  async setItem(key: string, value: string) {
    if (this.failsWrites) throw new Error(`setItem failed for key ${key}`);
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    if (this.failsWrites) throw new Error(`removeItem failed for key ${key}`);
    this.items.delete(key);
  }
}
