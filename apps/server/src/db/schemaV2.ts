import type { Dialect } from "./driver";

/** `tables.ts` explains the columns. A new table is also listed in `backup/tables.ts`. */
export function schemaV2(dialect: Dialect): string[] {
  const int = dialect === "sqlite" ? "integer" : "bigint";

  return [
    `alter table meta add column schemas text`,
    `alter table history add column reason text`,
    `create index records_notices on records (feed, n) where type = 'notices'`,
    `alter table memberships add column scope text not null default 'company'`,
    `alter table codes add column scope text not null default 'company'`,
    `create index memberships_team on memberships ("teamId")`,
    // The holders of tasks, and of prospects, whose one reader is their holder.
    `insert into readers ("userId", n, "isPast")
       select '@' || "assigneeId", n, "isPast" from records where "assigneeId" is not null
       union all
       select '@' || "userId", readers.n, readers."isPast"
         from readers join records on records.n = readers.n
         where type != 'tasks' and "lostAt" is null`,
    `alter table sessions add column device text`,
    `create table revocations ("tokenHash" text primary key, at ${int} not null)`,
  ];
}
