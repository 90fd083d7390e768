import { expect, test } from "bun:test";
import { startServer } from "../testing/world";
import { runOnce, statement } from "./statement";

const insert = statement((db, p) => db.insertInto("avatars").values({ id: p.id, jpeg: "" }));
const rename = statement((db, p) =>
  db.updateTable("avatars").set({ id: p.to }).where("id", "=", p.id),
);
const stored = async (session) =>
  (await runOnce(session, (db) => db.selectFrom("avatars").select("id").orderBy("id"))).map(
    ({ id }) => id,
  );

const FAILURES = {
  "before writing": async () => Promise.reject(new Error("refused")),
  "after writing": async (tx) =>
    insert(tx, { id: "x" }).then(() => Promise.reject(new Error("refused"))),
  "in its last statement": async (tx) =>
    insert(tx, { id: "x" }).then(() => insert(tx, { id: "x" })),
};

for (const [when, failing] of Object.entries(FAILURES)) {
  test.each([0, 1, 2])(
    `a write that fails ${when}, at place %i of a group, fails alone`,
    async (place) => {
      const { db } = (await startServer()).services;
      const jobs = [
        (tx) => stored(tx).then(() => insert(tx, { id: "a" })),
        (tx) => insert(tx, { id: "c" }).then(() => rename(tx, { id: "c", to: "b" })),
      ].toSpliced(place, 0, failing);
      const outcomes = await Promise.allSettled(jobs.map(db.write));
      expect(outcomes.map(({ status }) => status)).toEqual(
        ["fulfilled", "fulfilled"].toSpliced(place, 0, "rejected"),
      );
      expect(await stored(db)).toEqual(["a", "b"]);
    },
  );
}
