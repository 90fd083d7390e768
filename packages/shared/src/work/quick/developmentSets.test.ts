import { readdirSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { scoreMinutes } from "../../../../../bench/minutes/score";

const folder = new URL("../../../../../bench/minutes/sets/", import.meta.url);

// The reader was tuned on these sets, so they catch regressions and say nothing of accuracy.
it.each(readdirSync(folder))("%s still passes", (file) => {
  const outcomes = scoreMinutes(JSON.parse(readFileSync(new URL(file, folder), "utf8")));
  const texts = (verdict) =>
    outcomes.filter((one) => one.verdict === verdict).map(({ text }) => text);
  expect(texts("wrong")).toEqual([]);
  expect(texts("missed").length, texts("missed").join("\n")).toBeLessThan(outcomes.length * 0.05);
});
