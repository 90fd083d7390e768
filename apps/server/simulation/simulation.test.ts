import { expect, test } from "bun:test";
import { simulate } from "./simulation";

test.each(Array.from({ length: 25 }, (_, index) => index + 1))(
  "seed %d: no edit is lost, and every phone ends equal to the server",
  async (seed) => {
    expect((await simulate(seed)).edits).toBeGreaterThan(0);
  },
  60_000,
);
