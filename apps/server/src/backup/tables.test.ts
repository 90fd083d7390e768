import { expect, test } from "bun:test";
import { join } from "node:path";
import { openDatabase } from "../db/database";
import { execute } from "../db/migrations";
import { afterTest, scratchFolder } from "../testing/scratch";
import { backUp } from "./backup";
import { ALL_TABLES, decodeRow, SAVED_TABLES } from "./tables";

async function emptyDatabase() {
  const db = await openDatabase(":memory:");
  afterTest(db.close);
  return db;
}

test("every table is saved by its primary key, or is known to be made anew", async () => {
  const db = await emptyDatabase();
  const names = async (query) => (await execute(db, query)).map(({ name }) => name);
  const tables = await names(
    "select name from pragma_table_list where type != 'shadow' and name not like 'sqlite%'",
  );
  expect(tables.sort()).toEqual(ALL_TABLES.toSorted());
  for (const [table, keys] of Object.entries(SAVED_TABLES)) {
    const key = await names(`select name from pragma_table_info('${table}') where pk order by pk`);
    expect({ table, key }).toEqual({ table, key: keys });
  }
});

test("bytes are saved whole, a few rows to a line", async () => {
  const db = await emptyDatabase();
  for (let id = 0; id < 9; id++)
    await execute(db, `insert into avatars values ('${id}', randomblob(100000))`);
  const file = join(scratchFolder(), "backup.nhip");
  await backUp(db, file);
  const batches = Bun.JSONL.parse(Bun.gunzipSync(await Bun.file(file).bytes()))
    .filter(({ table }) => table === "avatars")
    .map(({ rows }) => rows.map(decodeRow));
  expect(batches).toHaveLength(5);
  expect(batches.flat()).toEqual(await execute(db, "select * from avatars order by id"));
});
