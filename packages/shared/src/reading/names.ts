import { accentedWords, fold, foldedWords } from "../text";
import { isAccented, pattern, tidy } from "./phrases";

export interface Named {
  name: string;
  /** What tells namesakes apart, as in "Lan KT": a team, a position. */
  about?: string | null;
}

/** What stands before a name. "Anh" is also a name, and "A." or "C." an initial. */
export const HONORIFIC =
  "(?:anh|chị|em|cô|chú|bác|ông|bà|cậu|dì|bạn|cháu|bé|thầy|sếp|đồng chí|đ/c|đc|mrs|mr|ms|miss|a|c|e)";
const TITLED = pattern(`^${HONORIFIC}(?:\\. ?| )(?=\\p{L})`);

interface Spelling {
  folded: string[];
  accented: string[];
  hasAccents: boolean;
}

function spell(text: string): Spelling {
  return { folded: foldedWords(text), accented: accentedWords(text), hasAccents: isAccented(text) };
}

const ASIDE = /\(.*\)| [-–] .*/;
const spellings = new WeakMap<Named, Spelling>();

function spellingOf(person: Named): Spelling {
  const spelling = spellings.get(person) ?? spell(person.name.replace(ASIDE, ""));
  spellings.set(person, spelling);
  return spelling;
}

/** Whether `words` occur in `name` in order, and end it: "Lan", "Nguyễn Lan" or "N.T. Lan". */
function endsName(words: string[], name: string[]): boolean {
  let from = 0;
  const isNext = (word: string): boolean => {
    const fits = (part: string, at: number): boolean =>
      at >= from && (part === word || (word.length === 1 && part.startsWith(word)));
    return (from = name.findIndex(fits) + 1) > 0;
  };
  return words.at(-1) === name.at(-1) && words.every(isNext);
}

export interface NameOptions {
  /** In accented text, "Lan" is Lan rather than Lân. By default the name alone is looked at. */
  textHasAccents?: boolean;
}

/** Everyone whom exactly these words can name. Typed accents always count. */
export function peopleNamed<Person extends Named>(
  words: string,
  people: readonly Person[],
  { textHasAccents = true }: NameOptions = {},
): Person[] {
  const typed = spell(words.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2"));
  if (typed.folded.length === 0) return [];
  // "Lan Nguyễn", but not "Hùng trần" in a line about a ceiling.
  const mayBeReversed = typed.folded.length === 2 && !/ \p{Ll}/u.test(words);

  function fits(person: Person, way: "folded" | "accented"): boolean {
    const { [way]: name, hasAccents } = spellingOf(person);
    const [first, second] = typed[way];
    if (endsName(typed[way], name)) return true;
    if (second) return mayBeReversed && first === name.at(-1) && second === name[0];
    // Names from abroad put the given name first.
    return first === name.join("") || (!hasAccents && first === name[0]);
  }

  const alike = people.filter((person) => fits(person, "folded"));
  const exact = alike.filter((person) => fits(person, "accented"));
  if ((textHasAccents || typed.hasAccents) && exact.length > 0) {
    // "Hung" may be Hùng or Hưng, but "Lan" is Lan.
    return exact;
  }
  return typed.hasAccents ? alike.filter((person) => !spellingOf(person).hasAccents) : alike;
}

/** "Kế toán" and "KT" both fit someone in "Phòng Kế toán". */
export function isAbout(hint: string, { name, about }: Named): boolean {
  const words = foldedWords(`${ASIDE.exec(name)?.[0] ?? ""} ${about ?? ""}`);
  const typed = foldedWords(hint).join(" ");
  const initials = words.map((word) => word[0]).join("");
  return (
    ` ${words.join(" ")} `.includes(` ${typed} `) || (typed.length > 1 && initials.includes(typed))
  );
}

export const DEPARTMENT =
  "kế toán|kinh doanh|kỹ thuật|kĩ thuật|nhân sự|hành chính|thiết kế|sản xuất|vật tư|thủ kho|thủ quỹ|lái xe|tài xế|bảo vệ|quản đốc|marketing|sales?|kho|xưởng|mkt|hcns|kt|kd|ns|hc|hr|it|tk|sx|qc|gđ|pgđ|tp|ktt";
const HINTED = pattern(
  `^(.+?)(?: ?\\((.*)\\)|(?: [-–] |, ?|_)(.*)| ((?:phòng|bên|tổ|p\\.) ?.*|${DEPARTMENT}))$`,
);

/** "HùngBM" and "hungbm": the given name, then the initials of the others. */
function hasHandle(text: string, person: Named): boolean {
  const { folded } = spellingOf(person);
  const initials = folded.slice(0, -1).map((word) => word[0]);
  return (
    initials.length > 0 &&
    fold(text).replace(/[ .]/g, "") === `${folded.at(-1)}${initials.join("")}`
  );
}

/**
 * Everyone whom a cell or a phrase can name, as colleagues write it: "A. Hùng", "Q. Hùng",
 * "đ/c Bùi Mạnh Hùng", "Lan KT", "Lan (kế toán)". One result is a match; several are a doubt.
 */
export function peopleCalled<Person extends Named>(
  cell: string,
  people: readonly Person[],
  options?: NameOptions,
): Person[] {
  const text = tidy(cell).replace(/^@/, "");
  const untitled = text.replace(TITLED, "");
  // "Anh Tuấn" is any Tuấn, and so is "A. Tuấn".
  for (const words of new Set([untitled, text])) {
    const found = peopleNamed(words, people, options);
    if (found.length > 0) return found;
  }
  const byHandle = people.filter((person) => hasHandle(untitled, person));
  const [, name, ...hints] = HINTED.exec(text) ?? [];
  if (byHandle.length > 0 || !name) return byHandle;
  const hint = hints.join("");
  // "Lan, Hùng" is two people.
  const second = peopleNamed(hint.replace(TITLED, ""), people, options);
  const namesakes = peopleCalled(name, people, options);
  const fitting = namesakes.filter((person) => isAbout(hint, person));
  return fitting.length > 0
    ? fitting
    : namesakes.length > 0
      ? [...new Set([...namesakes, ...second])]
      : [];
}
