export interface Place {
  table: string;
  id: string;
}

export interface Write<Value = string> extends Place {
  /** The part of the table that the row is read with. A row is on one shelf at a time. */
  shelf?: string;
  /** `null` removes the row. */
  value: Value | null;
}

/** Rows of text in named tables. A call that fails rejects; it never answers "empty". */
export interface Storage {
  get(table: string, ids: string[]): Promise<(string | undefined)[]>;
  values(table: string, shelf?: string): Promise<string[]>;
  shelves(table: string): Promise<string[]>;
  /** All or none, even if the app is killed meanwhile. */
  write(writes: Write[]): Promise<void>;
  /** Removes every table whose name starts with the prefix. May stop halfway. */
  drop(prefix: string): Promise<void>;
}
