import type { Dialect } from "./driver";

/** Never edit this: a change to the tables is a new migration. `tables.ts` explains the columns. */
export function schemaV1(dialect: Dialect): string[] {
  const isSqlite = dialect === "sqlite";
  // In SQLite only `integer primary key` is the row id, and every integer has 64 bits.
  const int = isSqlite ? "integer" : "bigint";
  const clustered = isSqlite ? "without rowid" : "";
  // See `sharesKey` in `plans.ts`.
  const key = (column: string): string => (isSqlite ? `substr("${column}", -6)` : `"${column}"`);
  const search = isSqlite
    ? [
        `create virtual table search using fts5(words, content='', contentless_delete=1,
           detail=none, tokenize=ascii, prefix='1 2 3 4 5 6 7 8')`,
        // A search scans one page of each segment for each word, so small pages are quicker.
        `insert into search (search, rank) values ('pgsz', 980)`,
      ]
    : [
        `create table search (rowid bigint primary key, words tsvector not null)`,
        `create index search_words on search using gin (words)`,
      ];

  return [
    `create table meta (seq ${int} not null, epoch text not null,
       "accountsVersion" text not null, "setupCode" text not null)`,
    `create table users (id text primary key, name text not null, email text unique,
       phone text unique, locale text not null, "avatarId" text, "passwordHash" text,
       "rightsVersion" ${int} not null)`,
    `create table avatars (id text primary key, jpeg text not null)`,
    `create table sessions ("tokenHash" text primary key, "userId" text not null,
       "usedAt" ${int} not null) ${clustered}`,
    `create table attempts (key text primary key, count ${int} not null,
       "expiresAt" ${int} not null)`,
    `create table companies (id text primary key, name text not null, "parentGroupId" text,
       "timeZone" text not null, n ${int} not null)`,
    `create table memberships (id text primary key, "companyId" text not null,
       "userId" text not null, role text, "teamId" text, "hasLeft" ${int} not null,
       unique ("userId", "companyId"))`,
    `create table codes (id text primary key, "codeHash" text not null unique, "issuerId" text,
       "expiresAt" ${int} not null, "userId" text, "companyId" text, name text, email text,
       phone text, role text, "teamId" text)`,
    `create table records (n ${int} primary key, id text not null unique, type text not null,
       "companyId" text, feed text not null, seq ${int} not null, "parentN" ${int},
       "accessN" ${int}, "isPast" ${int}, "projectId" text, "assigneeId" text, "taskType" text, kind text,
       status text, "reportDay" ${int}, "doneDay" ${int}, "doneLate" ${int}, "overdueFrom" ${int},
       "dueOrder" ${int}, "closedAt" ${int}, "firstDay" ${int}, "finalDay" ${int},
       stamps text, json text)`,
    `create index records_current on records (${key("feed")}, seq) where "isPast" is null`,
    `create index records_past on records (${key("feed")}, seq) where "isPast" is not null`,
    `create index records_public_feed on records (${key("feed")}, seq) where "accessN" is null`,
    `create index records_list on records ("companyId", type, n)`,
    `create index records_children on records ("parentN") where "parentN" is not null`,
    `create index tasks_project on records (${key("projectId")}, status, "dueOrder", n)
       where "projectId" is not null`,
    `create index tasks_assignee on records (${key("assigneeId")}, status, "dueOrder", n)
       where "assigneeId" is not null`,
    `create index tasks_company on records (${key("companyId")}, status, "dueOrder", n)
       where status is not null`,
    `create index tasks_calendar on records (${key("companyId")}, kind, "finalDay", "firstDay")
       where "finalDay" is not null`,
    `create index tasks_done on records (${key("companyId")}, "doneDay")
       where "doneDay" is not null`,
    `create table readers ("userId" text not null, n ${int} not null, "lostAt" ${int},
       "isPast" ${int}, primary key ("userId", n)) ${clustered}`,
    `create table history (n ${int} not null, seq ${int} not null, "userId" text not null,
       at text not null, changes text not null, primary key (n, seq))`,
    `create table receipts ("userId" text not null, key text not null, fingerprint text not null,
       ids text not null, at ${int} not null, primary key ("userId", key)) ${clustered}`,
    `create table guides ("screenCode" text not null, locale text not null,
       "bodyMarkdown" text not null, "updatedAt" text not null, primary key ("screenCode", locale))`,
    `create table unindexed (n ${int} primary key)`,
    ...search,
  ];
}
