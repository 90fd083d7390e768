import { readdirSync, readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { outcomesOf, summaryOf } from "../../../../bench/finder/score";

const folder = new URL("../../../../bench/finder/sets/", import.meta.url);

// The tables were tuned on these sets, so they catch regressions and say nothing of accuracy.
it.each(readdirSync(folder))(
  "%s still passes",
  (file) => {
    const outcomes = outcomesOf(JSON.parse(readFileSync(new URL(file, folder), "utf8")));
    const misses = outcomes.filter(({ passed }) => !passed).map(({ query }) => query.text);
    const { passRate, recall } = summaryOf(outcomes);
    expect(passRate, misses.join("; ")).toBeGreaterThanOrEqual(0.98);
    expect(recall).toBeGreaterThanOrEqual(0.97);
  },
  60_000,
);
