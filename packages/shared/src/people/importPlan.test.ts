import fc from "fast-check";
import { expect, test } from "vitest";
import { ImportPlanner } from "./importPlan";
import { person } from "./records";

const ID = "00000000-0000-4000-8000-000000000001";
const BLANK = { emails: [], title: null, organization: null, city: null, note: null, tags: [] };

function plan(cards, known = []) {
  const planner = new ImportPlanner("2027-01-06");
  for (const one of known) planner.know(person.parse({ id: ID, ...one }));
  for (const card of cards) planner.add({ ...BLANK, phones: [], ...card });
  return planner.plan;
}

test("cards with one number in two spellings merge, and keep both names", () => {
  const { rows } = plan([
    { name: "Trần Văn Hùng", phones: ["0912 345 678"] },
    { name: "Hùng thợ điện", phones: ["+84912345678", "0987654321"], city: "Huế" },
  ]);
  expect(rows).toMatchObject([
    {
      cards: 2,
      person: { otherPhones: ["0987654321"], city: "Huế", note: "Hùng thợ điện", reminderDays: 0 },
    },
  ]);
});

test("colleagues who share a switchboard stay apart", () => {
  const { rows } = plan([
    { name: "Lan", phones: ["028 3822 1234", "0912345678"] },
    { name: "Mai", phones: ["028 3822 1234", "0987654321"] },
  ]);
  expect(rows.map((row) => row.person.phone)).toEqual(["0912345678", "0987654321"]);
});

test("someone known gains what was empty and loses nothing", () => {
  const [{ person: lan }] = plan([{ name: "Lan", phones: ["0912345678"], title: "Kế toán" }]).rows;
  const card = { name: "Lan", phones: ["+84 912 345 678"], title: "Other", city: "Huế" };
  expect(plan([card], [{ ...lan, closeness: 5 }]).rows).toMatchObject([
    { person: { id: ID, title: "Kế toán", city: "Huế", closeness: 5 } },
  ]);
});

test("skipped cards are named, and a second import adds nobody", () => {
  const cards = [{ name: null, phones: ["0900"] }, { name: "Nguy\ufffdn" }, { name: "An" }];
  const known = plan(cards).rows.map((row) => row.person);
  expect(plan(cards, known)).toEqual({
    rows: [],
    skipped: [
      { position: 1, label: "0900", reason: "nameless" },
      { position: 2, label: "Nguy\ufffdn", reason: "unreadable" },
      { position: 3, label: "An", reason: "known" },
    ],
  });
});

test("whatever a card holds, the planned person can be saved", () => {
  const text = fc.string({ unit: "binary", maxLength: 300, size: "max" });
  const list = fc.array(text, { maxLength: 35, size: "max" });
  const card = fc.record({ name: text, title: text, phones: list, emails: list, tags: list });
  fc.assert(
    fc.property(card, (one) =>
      plan([one]).rows.every((row) => person.safeParse({ id: ID, ...row.person }).success),
    ),
    { seed: 5, numRuns: 30 },
  );
});
