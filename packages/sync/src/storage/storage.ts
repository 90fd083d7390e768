export interface RowAddress {
  table: string;
  id: string;
}

export interface Write<Value = unknown> extends RowAddress {
  /** The part of the table that the row is read with. A row is on one shelf at a time. */
  shelf?: string;
  /** `null` removes the row. */
  value: Value | null;
}

export type Row<Value = unknown> = [shelf: string, id: string, value: Value];

/** Rows of JSON in named tables. A call that fails rejects; it never answers "empty". */
export interface Storage {
  /** `null` for an id that has no row. */
  get(table: string, ids: string[]): Promise<unknown[]>;
  rows(table: string, shelf?: string): Promise<Row[]>;
  /** May also name a shelf whose last row has just left. */
  shelves(table: string): Promise<string[]>;
  /** All or none, even if the app is killed meanwhile. */
  write(writes: Write[]): Promise<void>;
  /** Does the upkeep that writes put off, if any is due. */
  tidy(): Promise<void>;
  /** Leaves no trace of removed rows, nor of the tables whose names start with `prefix`. */
  purge(prefix?: string): Promise<void>;
}
