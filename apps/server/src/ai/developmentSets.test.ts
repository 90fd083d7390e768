import { expect, test } from "bun:test";
import { readdirSync } from "node:fs";
import { readSet, scoreQuestions } from "../../../../bench/assistants/score";
import { startWorld } from "../testing/world";

const folder = new URL("../../../../bench/assistants/sets/", import.meta.url);

// The reader was tuned on these sets, so they catch regressions and say nothing of accuracy.
test.each(readdirSync(folder))(
  "%s still passes",
  async (file) => {
    const { admin } = await startWorld();
    const set = readSet(new URL(file, folder));
    const outcomes = await scoreQuestions(set, (request) => admin.post("/ai/chat", request));
    const asked = (verdict) =>
      outcomes.filter((one) => one.verdict === verdict).map(({ messages }) => messages.join(" / "));
    expect(asked("wrong").length, asked("wrong").join("\n")).toBeLessThan(outcomes.length * 0.02);
    expect(asked("declined").length, asked("declined").join("\n")).toBeLessThan(
      outcomes.length * 0.05,
    );
  },
  60_000,
);
