import fc from "fast-check";
import { expect, test } from "vitest";
import { ImportPlanner, keptApart, readContacts } from "./importPlan";
import { person } from "./records";
import { readContactCards } from "./vcards";

const ID = "00000000-0000-4000-8000-000000000001";
const BLANK = {
  otherNames: [],
  birthday: null,
  emails: [],
  title: null,
  organization: null,
  city: null,
  note: null,
  tags: [],
};

function plan(cards, known = []) {
  const planner = new ImportPlanner("2027-01-06");
  for (const one of known) planner.know(person.parse({ id: ID, ...one }));
  for (const card of cards) planner.add({ ...BLANK, phones: [], ...card });
  return planner.finish();
}

test("cards with one number in two spellings merge, and keep both names", () => {
  const { rows } = plan([
    { name: "Trần Văn Hùng", phones: ["0912 345 678"] },
    { name: "Hùng thợ điện", phones: ["+84912345678", "0987654321"], city: "Huế" },
  ]);
  expect(rows).toMatchObject([
    {
      cards: [{}, {}],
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
      { position: 3, label: "An", reason: "known", birthday: null },
    ],
  });
});

const vcf = (cards) =>
  cards
    .map((card) => `BEGIN:VCARD\nVERSION:3.0\n${card.replaceAll("|", "\n")}\nEND:VCARD\n`)
    .join("");
const LANDLINE = "TEL:028 3822 1234";

test.each([
  [
    ["FN:Lan Anh|EMAIL:info@x.vn", "FN:Lan Hương|EMAIL:info@x.vn"],
    ["Lan Anh", "Lan Hương"],
  ],
  [
    ["FN:Lê Minh Hùng|EMAIL:gd@x.vn", "FN:Thư ký anh Hùng|EMAIL:gd@x.vn"],
    ["Lê Minh Hùng", "Thư ký anh Hùng"],
  ],
  [["N:Nguyễn;An;Văn;;"], ["Nguyễn Văn An"]],
  [["FN:Hùng|NICKNAME:Hùng điện nước"], ["Hùng điện nước"]],
  [["FN:Hùng|X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Hùng béo;1;;"], ["Hùng béo"]],
  [["N:;Tuấn;;BS.;nhi khoa"], ["BS. Tuấn nhi khoa"]],
  [["FN:Lan|TEL:0168 123 4567", "FN:Lan|TEL:0381234567"], ["Lan 0381234567"]],
  [["FN:Lan|TEL:(+84) 123 456 7890"], ["Lan +84834567890"]],
  [
    [
      `ORG:Sao Mai|${LANDLINE}`,
      `FN:Lan|${LANDLINE}|TEL:0912345678`,
      `FN:Mai|${LANDLINE}|TEL:0987654321`,
    ],
    ["Sao Mai 02838221234", "Lan 0912345678 02838221234", "Mai 0987654321 02838221234"],
  ],
  [
    [`FN:Bà nội|${LANDLINE}`, `FN:Chú Tư|${LANDLINE}`],
    ["Bà nội 02838221234", "Chú Tư 02838221234"],
  ],
  [
    [`FN:Lan|${LANDLINE}|TEL:0912345678`, `FN:Lan|${LANDLINE}|TEL:0987654321`],
    ["Lan 0912345678 02838221234", "Lan 0987654321 02838221234"],
  ],
  [
    ["FN:Lê Hùng|EMAIL:a@x.vn", "FN:Lê Hùng|EMAIL:b@x.vn"],
    ["Lê Hùng", "Lê Hùng"],
  ],
  [
    ["FN:Lê Hùng|ORG:FPT", "FN:Lê Hùng|ORG:EVN"],
    ["Lê Hùng", "Lê Hùng"],
  ],
  [
    ["FN:Lê Hùng|EMAIL:a@x.vn|TEL:0912345678", "FN:Le Hung|EMAIL:A@x.vn|TEL:0987654321"],
    ["Lê Hùng 0912345678 0987654321"],
  ],
  [["FN:Lê Hùng", "FN:Lê Hùng|TEL:0912345678"], ["Lê Hùng 0912345678"]],
  [
    ["FN:Lan|EMAIL:info@x.vn", "FN:Mai|EMAIL:info@x.vn"],
    ["Lan", "Mai"],
  ],
  [
    ["FN:Hùng|TEL:0912345678", "FN:Vợ anh Hùng|TEL:0912345678"],
    ["Hùng 0912345678", "Vợ anh Hùng 0912345678"],
  ],
  [["TEL:0912345678|TEL:0987654321", "FN:Lan|TEL:0912345678"], ["Lan 0912345678 0987654321"]],
])("%j adds %j", (cards, people) => {
  expect(readContacts(vcf(cards)).map(({ name, phones }) => [name, ...phones].join(" "))).toEqual(
    people,
  );
});

test("a declined merge keeps each card, and importing again adds nobody", () => {
  const cards = [
    { name: "Trần Văn Hùng", phones: ["0912345678"] },
    { name: "Hùng thợ điện", phones: ["0912345678"] },
  ];
  const apart = keptApart(plan(cards).rows[0], "2027-01-06");
  expect(apart.map(({ name }) => name)).toEqual(["Trần Văn Hùng", "Hùng thợ điện"]);
  expect(plan(cards, apart).rows).toEqual([]);
});

test("a nickname beside a full name is kept in the note, and a birthday may lack its year", () => {
  const cards = readContactCards(
    vcf([
      "FN:Lê Hùng|NICKNAME:thợ điện|BDAY:19800229",
      "FN:Lan|BDAY:--03-08",
      "FN:Mai|BDAY:1981-02-30",
    ]),
  );
  expect(plan(cards).rows).toMatchObject([
    { person: { name: "Lê Hùng", note: "thợ điện" }, birthday: "1980-02-29" },
    { birthday: "1604-03-08" },
    { birthday: null },
  ]);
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
