import type { SecureStorage } from '@/services/device/secure-storage';
import type { KeyValueStorage } from '@/storage/adapters/key-value-storage';

export class FakeStorage implements KeyValueStorage, SecureStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async removeItems(keys: string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }

  async listKeys(prefix: string): Promise<string[]> {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
}
