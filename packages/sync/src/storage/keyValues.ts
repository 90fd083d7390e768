/** The part of AsyncStorage that is used. Only a write of a single key is taken to be atomic. */
export interface KeyValues {
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Keys that other tabs use too. A job has them to itself, and its writes may be undone if it fails. */
export interface SharedKeyValues {
  /** Jobs that share a transaction are given the same `store`. */
  transact<T>(mode: "readonly" | "readwrite", job: (store: KeyValues) => Promise<T>): Promise<T>;
}

/** iOS keeps all shorter values in one file, and writes that whole file to change any of them. */
export const OWN_FILE_LENGTH = 1025;

export async function readKeys(store: KeyValues, keys: string[]): Promise<(string | undefined)[]> {
  const found = new Map(keys.length > 0 ? await store.multiGet(keys) : []);
  return keys.map((key) => found.get(key) ?? undefined);
}

export function writeJson(store: KeyValues, key: string, json: string): Promise<void> {
  return store.multiSet([[key, json.padEnd(OWN_FILE_LENGTH)]]);
}
