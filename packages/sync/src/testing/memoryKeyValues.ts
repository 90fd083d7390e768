import type { KeyValues } from "../storage/keyValues";

/** AsyncStorage in memory. As on iOS, a write of several keys can stop between any two. */
export class MemoryKeyValues implements KeyValues {
  /** Each may throw, to stand for a full disk, a killed app or a failed read. */
  beforeWrite: (key: string, value: string | null) => void = () => {};
  beforeRead: (keys: string[]) => void = () => {};

  constructor(readonly entries = new Map<string, string>()) {}

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    this.beforeRead(keys);
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.beforeWrite(key, value);
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.beforeWrite(key, null);
      this.entries.delete(key);
    }
  }
}
