import { expect, it } from "vitest";
import { findPeople } from "../findPeople";
import { CUE_KINDS, listOf } from "../reading/lexicon";
import { GROUPS } from "./groups";
import { TRADES } from "./trades";

const trades = Object.values(TRADES);

it("refers only to trades and groups that exist", () => {
  const ids = trades.flatMap((trade) => [...listOf(trade.is), ...listOf(trade.or)]);
  expect(ids.filter((id) => !(id in TRADES))).toEqual([]);
  const groups = trades.flatMap((trade) =>
    [...CUE_KINDS, "clues"].flatMap((kind) => trade[kind]?.match(/(?<=@)\w+/g) ?? []),
  );
  expect(
    groups.filter((name) => !(name in GROUPS) && !["abroad", "inland"].includes(name)),
  ).toEqual([]);
});

it("finds each trade by its name in the other language", () => {
  const finds = (title, question) => {
    const people = [{ id: "a", name: "Lê Văn An", closeness: 3, reminderDays: 0, tags: [], title }];
    return findPeople({ people, questions: [question], today: "2027-01-06" }).matches.length > 0;
  };
  const lost = trades.filter(({ vi, en }) => !finds(en, `tìm ${vi}`) || !finds(vi, `find a ${en}`));
  expect(lost.map(({ en }) => en)).toEqual([]);
}, 60_000);
