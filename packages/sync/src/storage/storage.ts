/** `null` removes the key. */
export type Entry = [key: string, text: string | null];

/** Texts under keys, in the platform's own database. A call that fails rejects; it never answers "empty". */
export interface Storage {
  get(keys: string[]): Promise<(string | undefined)[]>;
  keys(prefix: string): Promise<string[]>;
  values(prefix: string): Promise<string[]>;
  /** All or none, even if the app is killed meanwhile. Of two entries for one key, the later counts. */
  write(entries: Entry[]): Promise<void>;
  /** The most entries that one write takes. */
  readonly maxEntries: number;
  readonly format1: Format1Keys;
}

/** Where format 1 kept its data. */
export interface Format1Keys {
  get(keys: string[]): Promise<(string | undefined)[]>;
  clear(): Promise<void>;
}
