import {
  type Compilable,
  DummyDriver,
  type Expression,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type RawBuilder,
  sql as fragment,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from "kysely";
import type { Dialect, Session, Sql } from "./driver";
import type { Tables } from "./tables";

export type Builder = Kysely<Tables>;

/**
 * Stands for a parameter while a statement is compiled. Kysely takes it wherever it takes a value,
 * and as it is a function, the type checker refuses to test it, compare it or compute with it.
 */
export type Placeholder<T> = () => Expression<T>;
export type Placeholders<P> = { [K in keyof P]-?: Placeholder<Exclude<P[K], undefined>> };

type Build<P, R> = (
  db: Builder,
  params: Placeholders<P>,
  dialect: Dialect,
) => Compilable<R> | RawBuilder<R>;
export type Statement<P, R> = (session: Session, params: P) => Promise<R[]>;

/** SQLite plans some statements afresh on every run if it can see a parameter's value. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return "+?";
  }
}

/** Kysely only builds and compiles; the drivers run what it made. */
export const BUILDERS: Record<Dialect, Builder> = {
  sqlite: new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new PlanOnceCompiler(),
    },
  }),
  postgres: new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  }),
};

class Slot {
  constructor(readonly key: string) {}
}

function placeholder(key: string): Placeholder<unknown> {
  const refuse = (): never => {
    throw new TypeError(`${key} is a placeholder: pass it to the query as it is`);
  };
  return Object.assign(() => fragment.val(new Slot(key)), { [Symbol.toPrimitive]: refuse });
}

const placeholders = new Proxy({}, { get: (_target, key) => placeholder(String(key)) });
let namedCount = 0;

/** A query that is compiled once. `build` receives placeholders, not values. */
export function statement<R, P = void>(
  build: Build<P, R>,
  { samePlan = true } = {},
): Statement<P, R> {
  const compiled: Partial<Record<Dialect, { sql: Sql; slots: readonly unknown[] }>> = {};
  const compile = (dialect: Dialect): { sql: Sql; slots: readonly unknown[] } => {
    const db = BUILDERS[dialect];
    const query = build(db, placeholders as Placeholders<P>, dialect).compile(db);
    const name = samePlan ? `nhip${namedCount++}` : undefined;
    const writes = !query.sql.startsWith("select");
    const isSilent = writes && !query.sql.includes(" returning ");
    return { sql: { text: query.sql, writes, isSilent, name }, slots: query.parameters };
  };
  return (session, params) => {
    const { sql, slots } = (compiled[session.dialect] ??= compile(session.dialect));
    const values = slots.map((slot) =>
      slot instanceof Slot ? (params[slot.key as keyof P] ?? null) : slot,
    );
    return session.run(sql, values) as Promise<R[]>;
  };
}

/** Like `statement`, for a query that gives at most one row. */
export function lookup<R, P = void>(
  build: Build<P, R>,
): (session: Session, params: P) => Promise<R | undefined> {
  const run = statement(build);
  return async (session, params) => (await run(session, params))[0];
}

const MAX_SHAPES = 300;

/** Statements whose text depends on a shape, such as the set of filters in use. */
export function statementFamily<S, R, P>(
  build: (shape: S) => Build<P, R>,
  { samePlan = false } = {},
): (shape: S) => Statement<P, R> {
  const statements = new Map<string, Statement<P, R>>();
  return (shape) => {
    const key = JSON.stringify(shape);
    if (!statements.has(key)) {
      if (statements.size >= MAX_SHAPES) statements.clear();
      statements.set(key, statement(build(shape), { samePlan }));
    }
    return statements.get(key)!;
  };
}

/** Builds and runs a query in one go, for those that are too rare to be worth keeping. */
export function runOnce<R>(session: Session, build: (db: Builder) => Compilable<R>): Promise<R[]> {
  return statement(build, { samePlan: false })(session);
}

export async function findOnce<R>(
  session: Session,
  build: (db: Builder) => Compilable<R>,
): Promise<R | undefined> {
  return (await runOnce(session, build))[0];
}

/** The named parameters as an object, for `values` or `set`. */
export function pick<P, K extends keyof P>(params: P, keys: readonly K[]): Pick<P, K> {
  return Object.fromEntries(keys.map((key) => [key, params[key]])) as Pick<P, K>;
}
