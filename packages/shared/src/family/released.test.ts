import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { eachDay } from "../days";
import { filledIn } from "../defaults";
import { plannedOn } from "./lessons";
import { classSchema, familyMemberSchema } from "./records";
import { runsOf } from "./runs";
import { otherClasses } from "./terms";

/** The demo family, edited in version 0.1.0 and read from its storage, with the four weeks that it showed. */
const stored = JSON.parse(readFileSync(new URL("version-1.fixture.txt", import.meta.url), "utf8"));
const members = stored.members.map((each) => filledIn(familyMemberSchema, each));
const classes = stored.classes.map((each) => filledIn(classSchema, each));
const nameOf = (memberId) => members.find(({ id }) => id === memberId).name;

test("a family stored by version 0.1.0 shows the same weeks, but for two kinds of wrong pick-up", () => {
  const shown = eachDay("2027-01-04", "2027-01-31").flatMap((date) =>
    runsOf(plannedOn({ members, classes }, date)).map((run) => {
      const subjects = run.lessons.map(
        ({ session, state }) => session.subject + (state === "usual" ? "" : ` (${state})`),
      );
      return [
        date,
        nameOf(run.memberId),
        run.startTime,
        run.endTime,
        run.place,
        run.collector,
        subjects.join(", "),
      ].join("|");
    }),
  );
  const mended = stored.shown.map((line) =>
    line
      // Lunch at school.
      .replace(/(Khánh Linh\|07:45.*)\|Bà\|/, "$1||")
      // A collector who was named on the morning's first lesson.
      .replace(/\|Bố\|(KHTN, Toán)/, "|Ông|$1"),
  );
  expect(shown.length).toBeGreaterThan(100);
  expect(shown.sort()).toEqual(mended.sort());
});

test("an extra class that version 0.1.0 copied to a new term is listed once", () => {
  const own = classes.filter(({ memberId }) => nameOf(memberId) === "Gia Huy");
  expect(otherClasses(own, "2027-01-06").map(({ subject }) => subject)).toEqual([
    "Luyện thi Toán",
    "Bóng rổ",
  ]);
});
