import { readNumber } from "../../reading/numbers";
import { pattern, phrase } from "../../reading/phrases";
import { PERIOD_WORD, PERIODS, periodsIn } from "./labels";
import { isPlausible, isTeacherOrRoom, splitRow, subjectIn, withoutLeadIn } from "./subjects";
import { CHATTER, isKnown, LUNCH, NO_LESSON, RECESS } from "./vocabulary";

export interface Item {
  /** Empty for a free period. */
  subject: string;
  count: number;
  /** Where the item names its own. */
  periods?: number[];
  /** It is the lunch break, and no lesson. */
  isLunch?: boolean;
}

const COUNTS = [
  " ?\\(?(?<![\\p{L}])[x×*] ?([2-5])(?: tiết)?\\)?",
  "(?<=\\p{L})[×*]([2-5])|(?<=\\p{L})x([2-5])$",
  " ?\\(([1-5]) ?(?:tiết|t|periods?)?(?: liền)?\\)",
  " ([1-5]) ?(?:tiết|t|periods?)(?: liền)?$",
  "^([1-5])(?: ?tiết| ?x|t)? (?:môn )?",
].map((source) => pattern(source));
const SPOKEN_COUNT = phrase("(?:một|hai|ba|bốn)(?= tiết)|double");
const OWN_PERIODS = pattern(` ?\\((?:${PERIOD_WORD}|t)\\.? ?(${PERIODS})\\)`);
const AND = pattern(" (?:và|and|&|rồi|với) ");
const OUTSIDE_BRACKETS = "(?![^()]*\\))";
/** A name may hold a separator itself, as "Hoạt động trải nghiệm, hướng nghiệp" does. */
const OUTSIDE_NAMES =
  "(?!(?<=(?:[Nn]ghi[ệe]m|TN|QP|KT) ?[,-] ?) ?(?:[Hh][ưu][ớo]ng [Nn]ghi|HN|AN|XH|PL))";
/** The first kind that a list has is the one that parts its items. */
const SEPARATORS = [
  "[\\t|;,→•·]|(?<!(?:^|[^\\p{L}])(?:\\p{Lu}|[tc]|Th|Mr?s?))\\. ",
  " [-–—+>] |[–—] | [–—]| -|- ",
  "[/+]|[-–—]",
  "(?<=\\p{L}) {2}",
].map((source) => new RegExp(`(?:${source})${OUTSIDE_BRACKETS}${OUTSIDE_NAMES}`, "u"));

function itemOf(piece: string): Item {
  const [named, numbers] = OWN_PERIODS.exec(piece) ?? [];
  const rest = (named ? piece.replace(named, "") : piece).replace(SPOKEN_COUNT, (word) =>
    String(readNumber(word) ?? 2),
  );
  const counted = COUNTS.map((form) => form.exec(rest)).find(Boolean);
  return {
    subject: subjectIn(counted ? rest.replace(counted[0], "") : rest),
    count: Number(counted?.slice(1).join("") ?? 1),
    periods: numbers ? periodsIn(numbers) : undefined,
  };
}

const isKnownItem = (piece: string): boolean => isKnown(itemOf(piece.trim()).subject);
const isWholeName = (piece: string): boolean => isKnown(piece.trim());

function separated(text: string): string[] {
  const separator = SEPARATORS.find((each) => each.test(text));
  if (!separator || isWholeName(text)) return [text];
  // Lists mix their separators, but a dash also brings in a teacher.
  return text.split(separator).flatMap((piece) => {
    const parts = piece.split(/ [-–] /);
    return parts.length > 2 && parts.every(isKnownItem) ? parts : [piece];
  });
}

function piecesOf(text: string): string[] {
  // One stroke in a list of commas or dashes stands for lunch.
  const parts = text.split(/ (?:\/{1,2}|\|{1,2}) /);
  if (parts.length === 2 && /[,;]| - /.test(parts[0] ?? ""))
    return parts.flatMap((part, index) => [...(index ? ["lunch"] : []), ...piecesOf(part)]);
  const pieces = separated(text).flatMap((piece) => {
    const halves = piece.split(AND);
    return !isKnownItem(piece) && halves.length > 1 && halves.every(isKnownItem) ? halves : [piece];
  });
  const [only = "", other] = pieces;
  if (
    other !== undefined ||
    (isWholeName(only) && only.split(" ").length < 3) ||
    NO_LESSON.test(only) ||
    RECESS.test(only) ||
    LUNCH.test(only)
  )
    return pieces;
  const cells = splitRow(only);
  const known = cells.filter(isKnownItem).length;
  return (known >= 2 || !isPlausible(only)) && known * 2 >= cells.length && !CHATTER.test(only)
    ? cells
    : pieces;
}

/** The lessons of a list, up to where it turns into a sentence. */
export function itemsIn(list: string): Item[] {
  const text = withoutLeadIn(
    list
      .replace(/ +/g, (gap) => (gap.length > 2 ? "  " : " "))
      .replace(/^[\s:.,;|•*+>=–—)-]+|[\s.,;:|(+/–—-]+$/g, ""),
  );
  if (!text) return [];
  const items: Item[] = [];
  for (const piece of piecesOf(text).map((each) =>
    withoutLeadIn(each.replace(/ +/g, " ").trim()),
  )) {
    const unwrapped = piece.replace(/^[([]|[)\]]$/g, "");
    if (RECESS.test(unwrapped) || isTeacherOrRoom(unwrapped)) continue;
    const item = LUNCH.test(unwrapped)
      ? { subject: "", count: 0, isLunch: true }
      : itemOf(NO_LESSON.test(unwrapped) ? "" : piece);
    if (item.subject && !isPlausible(item.subject)) break;
    items.push(item);
  }
  return items;
}
