import type { KeyValues } from "../storage/phoneStorage";

/** SQLite before Android 12 takes no more values in one statement. */
const MAX_KEYS = 999;

/** AsyncStorage in memory. Each call is all or none. */
export class MemoryKeyValues implements KeyValues {
  /** Each may throw, to stand for a full disk, a killed app or a failed read. */
  beforeWrite: (key: string, value: string | null) => void = () => {};
  beforeRead: (keys: string[]) => void = () => {};

  constructor(readonly entries = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.beforeRead(limited(keys));
    return Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  async setMany(texts: Record<string, string>): Promise<void> {
    const entries = limited(Object.entries(texts));
    for (const [key, text] of entries) this.beforeWrite(key, text);
    for (const [key, text] of entries) this.entries.set(key, text);
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of limited(keys)) this.beforeWrite(key, null);
    for (const key of keys) this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    this.beforeRead([]);
    return [...this.entries.keys()];
  }
}

function limited<T>(items: T[]): T[] {
  if (items.length > MAX_KEYS) throw new Error("too many SQL variables");
  return items;
}
