import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { outcomesOf, summaryOf } from "../../../../bench/finder/score";

// The tables were tuned on these sets, so they catch regressions and say nothing of accuracy.
describe.each([
  ["sets", 0.98, 0.97],
  ["phone-books", 0.94, 0.9],
])("%s", (name, leastPassRate, leastRecall) => {
  const folder = new URL(`../../../../bench/finder/${name}/`, import.meta.url);

  it.each(readdirSync(folder))(
    "%s still passes",
    (file) => {
      const outcomes = outcomesOf(JSON.parse(readFileSync(new URL(file, folder), "utf8")));
      const misses = outcomes.filter(({ passed }) => !passed).map(({ query }) => query.text);
      const { passRate, recall } = summaryOf(outcomes);
      expect(passRate, misses.join("; ")).toBeGreaterThanOrEqual(leastPassRate);
      expect(recall).toBeGreaterThanOrEqual(leastRecall);
    },
    60_000,
  );
});
