import type { MembersPreview } from "@nhip/shared/api/imports";
import { LIMITS } from "@nhip/shared/api/limits";
import type { Locale } from "@nhip/shared/locale";
import { beginning, pattern, phrase } from "@nhip/shared/reading/phrases";
import { loginText } from "@nhip/shared/spellings";
import { isSameName } from "@nhip/shared/text";
import { isMobile, readEmail, readPhones } from "./cells";
import type { Shape } from "./columns";
import { type Entry, textIn } from "./entry";
import type { Colleague } from "./taskRows";
import { type Found, worded } from "./wording";

type Row = MembersPreview["rows"][number];

const TITLED = pattern("^(?:(?:ông|bà|anh|chị|đ/c)(?= (?:\\S+ ){2})|mrs?\\.?|ms\\.?) ");
const LEFT = phrase(
  "nghỉ việc|thôi việc|đã nghỉ(?! phép| thai)|nghỉ hưu|resigned|terminated|inactive",
);
const POSITION = phrase(
  "giám đốc|trưởng|phó|viên|kỹ sư|thợ|công nhân|lái xe|bảo vệ|quản lý|thủ kho|manager|director|staff|engineer",
);
const TEAM = beginning(
  "phòng|ban|tổ|bộ phận|xưởng|kho|kế toán|kinh doanh|kỹ thuật|hành chính|nhân sự|sản xuất|marketing|sales",
);

export const MEMBER_LOOKS: Shape["looks"] = {
  email: (cell) => readEmail(cell) !== undefined,
  phone: (cell) => readPhones(cell).length > 0,
  name: (cell) => /^(?:\p{Lu}\p{L}* ){1,5}\p{Lu}\p{L}*$/u.test(cell),
  position: (cell) => POSITION.test(cell),
  team: (cell) => TEAM.test(cell),
};

function nameOf({ cells }: Entry): string {
  const inOrder = (cells.name ?? cells.family ?? []).toSorted(
    (a, b) => a.column.index - b.column.index,
  );
  // "Middle name" may stand before "Last name".
  inOrder.sort(
    (a, b) => Number(/middle/i.test(a.column.label)) - Number(/middle/i.test(b.column.label)),
  );
  return [...inOrder, ...(cells.given ?? [])]
    .map(({ text }) => text)
    .join(" ")
    .replace(TITLED, "");
}

function rowOf(entry: Entry): [Omit<Row, "problems">, Found[]] {
  const { phone: phoneCells = [], email: emailCells = [] } = entry.cells;
  const contacts = [...phoneCells, ...emailCells];
  const phones = contacts.flatMap(({ text }) => readPhones(text.replace(/\S{1,64}@\S+/g, "")));
  const phone = phones.find(isMobile) ?? phones[0] ?? null;
  const email =
    [...emailCells, ...phoneCells].map(({ text }) => readEmail(text)).find(Boolean) ?? null;
  const name = nameOf(entry).slice(0, LIMITS.name);
  const left =
    entry.cells.employment?.find(({ text }) => LEFT.test(text))?.text ??
    entry.sections.find((section) => LEFT.test(section));

  const found: Found[] = [];
  if (!name) found.push(["no_name"]);
  if (!phone && /\d/.test(phoneCells[0]?.text.replace(/\S{1,64}@\S+/g, "") ?? ""))
    found.push(["bad_phone", phoneCells[0]!.text]);
  if (!email && emailCells[0]) found.push(["bad_email", emailCells[0].text]);
  if (!phone && !email) found.push(["no_login"]);
  if (left) found.push(["left", left]);
  const row = {
    line: entry.line,
    name,
    phone,
    email,
    position: textIn(entry, "position").slice(0, LIMITS.name) || null,
    team: (textIn(entry, "team") || entry.sections.at(-1))?.slice(0, LIMITS.name) || null,
    skip: !name || !(phone ?? email) || left !== undefined,
  };
  return [row, found];
}

export function memberRows(entries: Entry[], colleagues: Colleague[], locale: Locale): Row[] {
  const holders = new Map<string, { name: string; line?: number }>(
    colleagues.flatMap((colleague) => colleague.logins.map((login) => [login, colleague] as const)),
  );
  const read = entries.map(rowOf);
  const listed = new Set(read.flatMap(([{ phone, email }]) => [phone, email]));
  // The admin who set up with an email is often listed with only a phone.
  const unlisted = colleagues.filter(({ logins }) => !logins.some((login) => listed.has(login)));

  return read.map(([row, found]) => {
    const logins = [row.email, row.phone].filter((login) => login !== null);
    const taken = logins.find((login) => holders.has(login));
    const holder = taken === undefined ? undefined : holders.get(taken);
    let doubt: Found | undefined;
    if (holder?.line === undefined && holder)
      doubt = isSameName(holder.name, row.name) ? ["member"] : ["members_login", holder.name];
    else if (holder)
      doubt = isSameName(holder.name, row.name)
        ? ["repeated", String(holder.line)]
        : ["shared_login", loginText(taken!)];
    else if (unlisted.some(({ name }) => isSameName(name, row.name))) doubt = ["same_name"];
    if (!doubt && !row.skip) for (const login of logins) holders.set(login, row);
    return {
      ...row,
      skip: row.skip || doubt !== undefined,
      problems: worded(doubt ? [doubt, ...found] : found, locale),
    };
  });
}
