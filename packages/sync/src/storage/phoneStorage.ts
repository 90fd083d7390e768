import type { Entry, Format1Keys, Storage } from "./storage";

/** The part of AsyncStorage that is used. Each call is one SQLite transaction. */
export interface KeyValues {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** No call both sets and removes, so a write that does both first sets its removed keys to this. */
const REMOVED = "";
/** The screen can draw between two reads. */
const KEYS_PER_READ = 900;

async function read(store: KeyValues, keys: string[]): Promise<(string | undefined)[]> {
  const texts: (string | undefined)[] = [];
  while (texts.length < keys.length) {
    const some = keys.slice(texts.length, texts.length + KEYS_PER_READ);
    const found = await store.getMany(some);
    for (const key of some) texts.push(found[key] ?? undefined);
  }
  return texts;
}

async function remove(store: KeyValues, keys: string[]): Promise<void> {
  for (let at = 0; at < keys.length; at += KEYS_PER_READ) {
    await store.removeMany(keys.slice(at, at + KEYS_PER_READ));
  }
}

/** AsyncStorage cannot list keys by prefix, so all of them are read once and followed in memory. */
export class PhoneStorage implements Storage {
  readonly format1: Format1Keys;
  private known?: Set<string>;

  constructor(
    private readonly store: KeyValues,
    formerStore: KeyValues,
    readonly maxEntries: number,
  ) {
    this.format1 = {
      get: (keys) => read(formerStore, keys),
      async clear() {
        const own = (await formerStore.getAllKeys()).filter((key) => key.startsWith("nhip/"));
        await remove(formerStore, own);
      },
    };
  }

  async get(keys: string[]): Promise<(string | undefined)[]> {
    const texts = await read(this.store, keys);
    await this.sweep(keys.filter((_, index) => texts[index] === REMOVED));
    return texts.map((text) => (text === REMOVED ? undefined : text));
  }

  async keys(prefix: string): Promise<string[]> {
    this.known ??= new Set(await this.store.getAllKeys());
    return Array.from(this.known).filter((key) => key.startsWith(prefix));
  }

  async values(prefix: string): Promise<string[]> {
    return (await this.get(await this.keys(prefix))).filter((text) => text !== undefined);
  }

  async write(entries: Entry[]): Promise<void> {
    const texts = Object.fromEntries(entries.map(([key, text]) => [key, text ?? REMOVED]));
    const keys = Object.keys(texts);
    const removed = keys.filter((key) => texts[key] === REMOVED);
    if (removed.length === keys.length) {
      await this.store.removeMany(keys);
      for (const key of keys) this.known?.delete(key);
      return;
    }
    await this.store.setMany(texts);
    for (const key of keys) this.known?.add(key);
    await this.sweep(removed);
  }

  /** These count as removed already, and the next read of them tries again. */
  private async sweep(keys: string[]): Promise<void> {
    for (const key of keys) this.known?.delete(key);
    await remove(this.store, keys).catch(() => {});
  }
}
