import type { Dialect } from "./driver";

/** `tables.ts` explains the columns. A new table is also listed in `backup/tables.ts`. */
export function schemaV2(dialect: Dialect): string[] {
  const int = dialect === "sqlite" ? "integer" : "bigint";

  return [
    `alter table meta add column schemas text`,
    `alter table meta add column "outdatedBelow" ${int}`,
    `alter table meta add column "restoredFrom" ${int}`,
    `alter table history add column reason text`,
    `alter table memberships add column scope text not null default 'company'`,
    ...["invitedRole", "invitedName", "invitedEmail", "invitedPhone", "directoryId"].map(
      (column) => `alter table memberships add column "${column}" text`,
    ),
    `alter table memberships add column "hasJoined" ${int} not null default 1`,
    `alter table codes add column "inviteeId" text`,
    `create index memberships_team on memberships ("teamId")`,
    // The holders of tasks, and of prospects, whose one reader is their holder.
    `insert into readers ("userId", n, "isPast")
       select '@' || "assigneeId", n, "isPast" from records where "assigneeId" is not null
       union all
       select '@' || "userId", readers.n, readers."isPast"
         from readers join records on records.n = readers.n
         where type != 'tasks' and "lostAt" is null
       order by 1, 2`,
    `alter table companies add column "staleAfter" ${int}`,
    `alter table sessions add column device text`,
    `create table revocations ("tokenHash" text primary key)`,
    `alter table users add column "passwordVersion" ${int} not null default 0`,
    `create table facts (copy text not null, part ${int} not null, "companyId" text not null,
       bytes ${dialect === "sqlite" ? "blob" : "bytea"} not null, primary key (copy, part))`,
    `create table files (id text primary key, "attachmentId" text unique, "commentId" text,
       size ${int} not null, "expiresAt" ${int} not null)`,
    `create index files_comment on files ("commentId")`,
    `create table chunks ("fileId" text not null, position ${int} not null,
       bytes ${dialect === "sqlite" ? "blob" : "bytea"} not null, primary key ("fileId", position))`,
    `alter table companies add column "bansHouseholds" ${int} not null default 0`,
    `create table households (id text primary key, revision ${int} not null,
       "keyNumber" ${int} not null, calendar ${dialect === "sqlite" ? "blob" : "bytea"} not null)`,
    `create table seats (id text primary key, "householdId" text not null,
       "userId" text not null unique, position ${int} not null)`,
    `create table household_codes (id text primary key, "codeHash" text not null unique,
       "householdId" text not null, "issuerId" text not null, "expiresAt" ${int} not null)`,
  ];
}
