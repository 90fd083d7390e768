import { fold } from "../text";

/** What was said of someone to remember. It only fills in the form. */
export interface SpokenPerson {
  name: string;
  phone: string;
  email: string;
  title: string;
  organization: string;
  city: string;
}

const OPENING =
  /^(?:(?:hãy|please) )?(?:lưu lại|lưu|luu|thêm|them|ghi lại|ghi nhớ|save|add|remember)(?: (?:giúp|giùm|hộ)(?: tôi| mình)?)?(?<noun> (?:số điện thoại|số|liên hệ|người quen|danh bạ|contact)(?: mới)?(?: của)?)?[:,]? /iu;
const ADDRESS = /^(?:anh|chị|chi|em|cô|chú|bác|ông|bà|thầy|cậu|dì|bạn|luật sư|mr|mrs|ms|dr)\.? /iu;
const DIGIT_WORDS = "khong mot hai ba bon nam sau bay tam chin".split(" ");
const ENGLISH_DIGITS = "zero one two three four five six seven eight nine".split(" ");
const SPOKEN_NUMBER = new RegExp(
  `(?<!\\p{L})(?:không|zero)(?:[ ,]+(?:không|một|hai|ba|bốn|năm|sáu|bảy|tám|chín|${ENGLISH_DIGITS.join("|")})){8,10}(?!\\p{L})`,
  "iu",
);
const PHONE =
  /(?:(?<!\p{L})(?:số điện thoại|điện thoại|sđt|số|phone number|phone|number)(?: là| is)?:? )?(\+?\d(?:[ .-]?\d){7,12})/iu;
const EMAIL = /(?:email(?: là| is)?:? )?([^\s@,]+@[^\s@,]+\.\p{L}{2,})/iu;
/** Each field, the words that lead to it, and those that are its own first words. */
const MARKERS = [
  [
    "organization",
    "làm ở|làm tại|làm bên|công tác ở|công tác tại|bên|works at|works for|at|from",
    "công ty|bệnh viện",
  ],
  ["city", "nhà ở|sống ở|ở|tại|lives in|in", "quận|phường"],
  [
    "title",
    "làm nghề|làm|là|chuyên|works as an?|who is an?|is an?|an?|does",
    "thợ|bán|sửa|dạy|bác sĩ|luật sư|kế toán|giám đốc|tài xế",
  ],
] as const;
const MARKER = new RegExp(
  MARKERS.map(
    ([field, leads, firsts]) => `(?<=[ ,])(?<${field}>(?:${leads}) |(?=(?:${firsts})(?!\\p{L})))`,
  ).join("|"),
  "gu",
);

/** Reads "Lưu anh Nam, làm nhôm kính ở Hà Đông, 0912 345 678". Undefined for any other sentence. */
export function readSpokenPerson(said: string): SpokenPerson | undefined {
  const text = said.normalize().replace(/\s+/g, " ").trim();
  const opening = OPENING.exec(text);
  if (!opening) return undefined;
  let rest = text.slice(opening[0].length).replace(SPOKEN_NUMBER, digitsOf);
  const take = (pattern: RegExp): string => {
    const found = pattern.exec(rest);
    if (found) rest = rest.replace(found[0], ",");
    return found?.[1] ?? "";
  };
  const person = {
    email: take(EMAIL),
    phone: take(PHONE),
    name: "",
    title: "",
    organization: "",
    city: "",
  };
  // "Lưu Văn Nam" is a name to look for.
  if (!person.phone && !person.email && !opening.groups?.noun && !ADDRESS.test(rest))
    return undefined;

  let field: keyof SpokenPerson = "name";
  let from = 0;
  const add = (to: number): void => {
    for (const piece of rest.slice(from, to).split(",")) {
      const words = piece.trim().replace(/\.$/, "");
      if (field === "name" && person.name) field = "title";
      if (words) person[field] = `${person[field]} ${words}`.trim();
    }
  };
  for (const marker of rest.matchAll(MARKER)) {
    const next = MARKERS.find(([name]) => marker.groups?.[name] !== undefined)![0];
    // The first word after "làm" or "bên" belongs to that field, whatever it is.
    if (next === field || marker.index === from) continue;
    add(marker.index);
    [field, from] = [next, marker.index + marker[0].length];
  }
  add(rest.length);
  return { ...person, name: person.name.charAt(0).toUpperCase() + person.name.slice(1) };
}

function digitsOf(words: string): string {
  return fold(words)
    .split(/[ ,]+/)
    .map((word) => Math.max(DIGIT_WORDS.indexOf(word), ENGLISH_DIGITS.indexOf(word)))
    .join("");
}
