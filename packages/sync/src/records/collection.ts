export interface Identified {
  id: string;
}

/** "load" means that more is in memory, and no record has changed. */
export type Listener = (cause: "load" | void) => void;

/** Records are immutable: an unchanged one keeps its identity, and so does an unchanged array. */
export interface ReadonlyCollection<T extends Identified> {
  /** From memory. `find` also looks on the disk. */
  get(id: string): T | undefined;
  find(id: string): Promise<T | undefined>;
  /** Whether `get` has the final word on this id. */
  isKnown(id: string): boolean;
  /** From memory, in no set order. Complete once loaded. */
  all(): readonly T[];
  /** Reads everything, once; memory then follows every change. Returns `all()`. */
  load(): Promise<readonly T[]>;
  isLoaded(): boolean;
  subscribe(listener: Listener): () => void;
}

/** Each edit is validated, resolves once it is on disk, and else rejects with a readable message. */
export interface Collection<
  T extends Identified,
  Draft = Omit<T, "id">,
> extends ReadonlyCollection<T> {
  create(draft: Draft): Promise<T>;
  /** All or none, up to the storage's `maxEntries`. */
  createMany(drafts: readonly Draft[]): Promise<T[]>;
  update(id: string, changedFields: Partial<T>): Promise<T>;
  remove(id: string): Promise<void>;
  removeMany(ids: readonly string[]): Promise<void>;
}
