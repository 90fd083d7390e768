export type Dialect = "sqlite" | "postgres";

/** SQL for one dialect. Drivers prepare it once and keep it by identity. */
export interface Sql {
  text: string;
  writes: boolean;
  /** A write that gives no rows, so that nothing needs its answer before the next statement. */
  isSilent?: boolean;
  /** Set where PostgreSQL may reuse one plan for every call. */
  name?: string;
}

/** Somewhere to run statements: the database at large, or a transaction. */
export interface Session {
  dialect: Dialect;
  run(sql: Sql, values: unknown[]): Promise<unknown[]>;
}

export interface Driver extends Session {
  /** Commits if `work` resolves. A `read` transaction sees one moment of the database. */
  transaction<T>(mode: "read" | "write", work: (session: Session) => Promise<T>): Promise<T>;
  /** Looks for damage that no query has met yet. PostgreSQL's files are its own server's concern. */
  inspect?(signal: AbortSignal): Promise<void>;
  /** Damage that has been met, or a full disk. */
  fault?(): UnavailableError | undefined;
  close(): Promise<void>;
}

/** The database cannot be reached or written just now: the caller should try again. */
export class UnavailableError extends Error {
  constructor(cause: Error & { code?: string }) {
    super(`The database is unavailable (${cause.code ?? cause.message})`, { cause });
  }
}

/** Phones retry as for any outage, but only a restore ends this one. */
export class DamagedError extends UnavailableError {
  override message = "The database is damaged. Stop the server, and run nhip restore with a backup";
}
