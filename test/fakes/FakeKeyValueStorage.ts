import type {KeyValueStorage} from '../../src/shared/services/deviceServices';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
}
