import { expect, test } from "vitest";
import { readContactCards, readVCards } from "./vcards";

const card = (...lines) => ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD", ""].join("\r\n");
const QUOTED = "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:";

test("a quoted-printable name is read even when wrapped inside a letter", () => {
  expect(readVCards(card(`${QUOTED}=C4=90=E1=`, "=BB=97", "TEL;CELL:0912 345 678"))).toEqual([
    { name: "Đỗ", phones: ["0912 345 678"] },
  ]);
});

test.each(["\r\n", "\n", "\r", "\r\r\n"])("lines may end with %j", (ending) => {
  const text = `\ufeff${card("FN:Trần Thị", "  Mai".normalize("NFD"))}${card("N:Lê;An;;;")}`;
  expect(readVCards(text.replaceAll("\r\n", ending)).map(({ name }) => name)).toEqual([
    "Trần Thị Mai",
    "Lê An",
  ]);
});

test("details are unescaped, and the address book's own groups are left out", () => {
  const text = card(
    "fn:Hùng\\, thợ điện",
    "item1.TEL;VALUE=uri:tel:+84-90-123-4567",
    "TEL:",
    "ORG:Điện\\; nước;Đội 2",
    "ADR;TYPE=WORK:;;12 Lê Lợi;Huế;;;",
    "NOTE;ENCODING=QUOTED-PRINTABLE:one=0D=0Atwo",
    "CATEGORIES:myContacts,thợ",
  );
  expect(readContactCards(text)).toMatchObject([
    {
      name: "Hùng, thợ điện",
      phones: ["+84-90-123-4567"],
      organization: "Điện; nước, Đội 2",
      city: "Huế",
      note: "one\ntwo",
      tags: ["thợ"],
    },
  ]);
});

test("a card's agent is not taken for the card", () => {
  const text = card("FN:Boss", "AGENT:", card("FN:Aide", "TEL:2"), "TEL:1");
  expect(readVCards(text)).toEqual([{ name: "Boss", phones: ["1"] }]);
});

test("other text and a cut file are refused by name", () => {
  for (const text of ["", "name,phone\nAn,0912"]) {
    expect(() => readVCards(text)).toThrow("not a vCard");
  }
  expect(() => readVCards(`${card("FN:A")}BEGIN:VCARD\nFN:B`)).toThrow("Contact 2");
  expect(() => readVCards(`BEGIN:VCARD\nFN:B\n${card("FN:A")}`)).toThrow("Contact 1");
});
