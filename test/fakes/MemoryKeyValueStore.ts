import type { KeyValueStore } from '../../src/api/services';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** While true, `getAllKeys` and `getMany` reject. */
  shouldFailReads = false;
  /** While true, `setMany` and `removeMany` reject and change nothing. */
  shouldFailWrites = false;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getAllKeys() {
    this.assertReadable();
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    this.assertReadable();
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]) {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  private assertReadable() {
    if (this.shouldFailReads) {
      throw new Error('Read failed: shouldFailReads is true');
    }
  }

  private assertWritable() {
    if (this.shouldFailWrites) {
      throw new Error('Write failed: shouldFailWrites is true');
    }
  }
}
