import type { Dialect } from "./driver";

/** `tables.ts` explains the columns. A new table is also listed in `backup/tables.ts`. */
export function schemaV2(dialect: Dialect): string[] {
  const int = dialect === "sqlite" ? "integer" : "bigint";

  return [
    `alter table meta add column schemas text`,
    `alter table sessions add column device text`,
    `create table revocations ("tokenHash" text primary key, at ${int} not null)`,
  ];
}
