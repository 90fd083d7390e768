/** The part of AsyncStorage that is used. Only a write of a single key is taken to be atomic. */
export interface KeyValues {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Keys with their new values; `null` removes. */
export type Batch = Map<string, string | null>;

const COMMIT_KEY = "nhip-journal";
const PART_PREFIX = "nhip-journal-";
/** Android cannot read back a value of more than about 2 MB, and a character takes up to 3 bytes. */
const PART_LENGTH = 400_000;
/** AsyncStorage's `multiGet` takes time quadratic in the number of keys. */
const KEYS_PER_READ = 250;

/**
 * Makes a batch all-or-none. It is first written whole to a journal, which one key commits, and
 * only then to its own keys. A committed batch that was cut short is finished later.
 */
export class Journal {
  private unfinished: Batch = new Map();
  private partKeys: string[] = [];

  constructor(private readonly store: KeyValues) {}

  /** Picks up what the last run left, and lists every key. */
  async open(): Promise<readonly string[]> {
    const stored = await this.store.getAllKeys();
    this.partKeys = stored.filter((key) => key.startsWith(PART_PREFIX));
    if (!stored.includes(COMMIT_KEY)) return stored;

    const [count] = await this.read([COMMIT_KEY]);
    const parts = await this.read(
      Array.from({ length: Number(count) }, (_, index) => PART_PREFIX + index),
    );
    this.unfinished = new Map(parts.flatMap((part) => JSON.parse(part)));
    const keys = new Set(stored);
    for (const [key, value] of this.unfinished) {
      if (value === null) keys.delete(key);
      else keys.add(key);
    }
    return [...keys];
  }

  /** The values of keys that exist. */
  async read(keys: string[]): Promise<string[]> {
    const found = new Map<string, string | null>();
    for (let done = 0; done < keys.length; done += KEYS_PER_READ) {
      const entries = await this.store.multiGet(keys.slice(done, done + KEYS_PER_READ));
      for (const [key, value] of entries) found.set(key, value);
    }
    return keys.map((key) => {
      const value = this.unfinished.get(key) ?? found.get(key);
      if (typeof value !== "string") throw new Error(`No value was read for ${key}`);
      return value;
    });
  }

  async write(batch: Batch): Promise<void> {
    await this.finish();
    if (batch.size <= 1) return this.apply(batch);

    const parts = split(batch);
    this.partKeys = parts.map(([key]) => key);
    await this.store.multiSet(parts);
    await this.store.multiSet([[COMMIT_KEY, String(parts.length)]]);
    this.unfinished = batch;
    // The batch is safe by now. If it cannot be finished, the next write tries again and reports.
    await this.finish().catch(() => {});
  }

  private async finish(): Promise<void> {
    if (this.unfinished.size > 0) {
      await this.apply(this.unfinished);
      await this.store.multiRemove([COMMIT_KEY]);
      this.unfinished = new Map();
    }
    if (this.partKeys.length > 0) await this.store.multiRemove(this.partKeys);
    this.partKeys = [];
  }

  private async apply(batch: Batch): Promise<void> {
    const removed = [...batch.keys()].filter((key) => batch.get(key) === null);
    const written = [...batch].filter((entry): entry is [string, string] => entry[1] !== null);
    if (removed.length > 0) await this.store.multiRemove(removed);
    if (written.length > 0) await this.store.multiSet(written);
  }
}

function split(batch: Batch): [string, string][] {
  const parts: [string, string | null][][] = [];
  let length = Infinity;
  for (const entry of batch) {
    const size = entry[0].length + (entry[1]?.length ?? 0);
    if (length + size > PART_LENGTH) {
      parts.push([]);
      length = 0;
    }
    parts.at(-1)?.push(entry);
    length += size;
  }
  return parts.map((entries, index) => [PART_PREFIX + index, JSON.stringify(entries)]);
}
