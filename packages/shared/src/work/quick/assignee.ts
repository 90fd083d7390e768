/* A name makes someone the assignee only by its place in the line: "Lan gửi…", not "gửi cho Lan". */
import { DEPARTMENT, HONORIFIC } from "../../reading/names";
import { beginsCompound, type FoundName, namesAt, wordStarts } from "../../reading/namesInText";
import { readNumber } from "../../reading/numbers";
import { beginning, ending, pattern, type Span } from "../../reading/phrases";
import { beginsWithVerb, canFollowPerson, HELPER } from "../../reading/verbs";
import type { Colleague } from "./types";

/** The span includes the words that introduce the name, which leave the title with it. */
export interface Candidate extends Span {
  name: Span;
  userIds: string[];
  /** `sure` assigns, and the first of the strongest wins. */
  strength: "labelled" | "sure" | "mentioned" | "doubtful";
}

/** Stands where the line's dates are, so that they do not part a name from its place. */
export const DATE_MARK = "·";

const SPEAKER = "(?:(?:anh|chị|em|tôi|mình|sếp|giám đốc|bgđ|ban giám đốc|công ty|thống nhất) )?";
const GIVES = `${SPEAKER}(?:giao(?: việc| nhiệm vụ)?(?: lại)?(?: cho)?|phân công(?: cho)?|nhờ|đề nghị|yêu cầu|cử|bảo|kêu|dặn|để|phiền|ask|tell|have|assign(?:ed)?(?: to)?)`;
const ROLE = `(?:(?:phó |trưởng )?(?:giám đốc|phòng|kế toán|thủ kho|quản đốc|kỹ sư|tổ trưởng|lái xe)(?: trưởng)?(?: (?:${DEPARTMENT}))? )?`;
const OPENER =
  "còn|riêng|rồi|và|à|ừ|ờ|ok|okay|thế|vậy|thì|là|nhớ|gấp|khẩn|lưu ý|chú ý|ngoài ra|tiếp theo|cuối cùng|đầu tiên|trước mắt|sau đó|việc nữa|việc|thứ (?:nhất|hai|ba|tư|năm|\\d) là|thứ nhất|một là|hai là|ba là|please|also|then|and|todo|action";
const PUNCTUATION = `[ ,:.!\\]\\[${DATE_MARK}–—-]`;
const SUBJECT_PLACE = pattern(
  `^${PUNCTUATION}*(?:(?:${OPENER})${PUNCTUATION}+){0,3}(?:(${GIVES}):? ${PUNCTUATION}*)?${ROLE}$`,
);
const LABEL = ending(
  "(?:(?:người|ng|cán bộ|nhân sự|đơn vị) )?(?:phụ trách|thực hiện|chủ trì|chịu trách nhiệm|đầu mối|xử lý)(?: chính)?(?: là|:| -) ?|" +
    "(?:người (?:làm|nhận|phụ trách|thực hiện)|pic|pt|owner|assignee|assigned to|responsible)(?: là| ?:| -)? ?|" +
    `(?<=[,;.(:|–—-] ?)(?:phụ trách |(?:việc này |cái này )?${GIVES}:? )|(?:việc này|cái này|vụ này) (?:${GIVES} )?|(?<!bàn )giao(?: việc)? cho (?=$)`,
);
const DO = ending("(?:do|giao|giao cho|để|nhờ) ");
const IN_CHARGE = pattern(
  `^ (?:(?:sẽ|là người) )?(?:phụ trách|chủ trì|thực hiện|đảm nhận|đảm nhiệm|chịu trách nhiệm|xử lý|theo dõi|làm|lo|nhận)(?: chính| việc này| vụ này| giúp| giùm| nhé| nha| luôn| đi| anh| chị| em)*(?= ?(?:$|[,;.()|${DATE_MARK}–—-]))`,
);
const CLAUSE_START = new RegExp(`(?:[,;.(\\[|:–—→>]|-| /|${DATE_MARK}) ?$`);
const CLAUSE_END = pattern(`^(?: nhé| nha| ơi| ạ)? ?(?:$|[,;.!()\\]|:–—/→=>${DATE_MARK}-])`);
const OBJECT_PLACE = ending(
  "(?:(?<!giao )cho|với|của|tới|đến|cc|báo|hỏi|gặp|cùng|with|for|from):? ",
);
const NOT_THE_DOER = ending(
  "(?:phối hợp|hỗ trợ|cc|người nhận hàng|liên hệ|khách|khách hàng|duyệt|gửi|gọi|mời|gặp|kính gửi|ký)(?: với| cho)?: ?",
);
const AND = pattern(`^(?: (?:và|với|cùng|cùng với|and|&|\\+) |, ?| ?[/+&] ?)`);
const HELPERS = pattern(`^(?:[ ,:]+(?:${HELPER})(?![\\p{L}\\p{N}]))*`);
const OUTSIDER = beginning(
  "bên|ở|của|công ty|cty|khách|nhà thầu|đại lý|đã|vừa|hôm qua|xin nghỉ|nghỉ|báo ốm|muốn|có (?!trách nhiệm|mặt)\\p{L}+",
);
const STRANGER = new RegExp(
  `^(?:@\\p{L}[\\p{L}\\p{N}]*|(?:${HONORIFIC}|${HONORIFIC.replace(/\b\p{L}|(?<=\|)đ/gu, (first) => first.toUpperCase())})\\.? \\p{Lu}\\p{Ll}+)(?: \\p{Lu}\\p{Ll}+)*`,
  "u",
);
const SECOND_STEP = beginning(
  " (?:sẽ )?(?:duyệt|phê duyệt|ký duyệt|kiểm tra lại|xem lại|phối hợp|hỗ trợ|giám sát|nhận)",
);
const EVERYONE = beginning("@(?:all|everyone|mọi người|cả nhà|team)");

type Name = FoundName<Colleague>;

const after = (text: string, { end }: Span): string => text.slice(end).trimStart();
const hasCapitals = (words: string): boolean => /^\p{Lu}/u.test(words) && !/ \p{Ll}/u.test(words);

/** "Minh thu hồi…" is Minh and "minh thu gửi…" is Minh Thu. Two are left where nothing tells. */
function likeliest(names: Name[], text: string): Name[] {
  const [long, short] = names;
  if (!long || !short) return names;
  const lastWord = long.end - (long.words.split(" ").at(-1)?.length ?? 0);
  const isShouted = text === text.toUpperCase();
  const isCapitalised = hasCapitals(long.words) && !isShouted;
  if (beginsCompound(text, lastWord) && !canFollowPerson(after(text, long))) {
    return isCapitalised ? [long, short] : [short];
  }
  if (isCapitalised || !canFollowPerson(after(text, short))) return [long];
  if (canFollowPerson(after(text, long)) || CLAUSE_END.test(text.slice(long.end))) {
    return beginsCompound(text, lastWord) && !hasCapitals(short.words)
      ? [long, short]
      : beginsCompound(text, lastWord)
        ? [short]
        : [long];
  }
  return [short];
}

/** How sure it is that a name at the head of a sentence is its doer. */
function asSubject(name: Name, text: string, isGiven: boolean): Candidate["strength"] | undefined {
  const rest = after(text, name);
  if (CLAUSE_END.test(text.slice(name.end))) return "sure";
  const isCompound =
    !name.isMarked && !name.words.includes(" ") && beginsCompound(text, name.start);
  // "Minh Phát" is a firm.
  const goesOn =
    /^\p{Lu}\p{Ll}/u.test(rest) &&
    hasCapitals(name.words) &&
    text[name.start] !== "@" &&
    (!canFollowPerson(rest) ||
      /^\S+ (?:\p{Lu}|$)/u.test(rest) ||
      canFollowPerson(rest.replace(/^\S+ /, "")));
  if (isCompound || goesOn) return undefined;
  if (OUTSIDER.test(rest)) return "doubtful";
  if (name.isMarked || canFollowPerson(rest) || name.words.includes(" ")) return "sure";
  if (beginsWithVerb(name.words) || readNumber(name.words)) return undefined;
  return isGiven || hasCapitals(name.words) ? "sure" : "doubtful";
}

function placed(name: Name, text: string): Omit<Candidate, "name" | "userIds"> | undefined {
  const before = text.slice(0, name.start);
  const rest = text.slice(name.end);
  const end = name.end + (HELPERS.exec(rest)?.[0].length ?? 0);
  const subject = SUBJECT_PLACE.exec(before);
  const inCharge = IN_CHARGE.exec(rest)?.[0];
  if (subject) {
    const strength = asSubject(name, text, subject[1] !== undefined);
    return strength && { start: 0, end, strength };
  }
  const label = LABEL.exec(before);
  const endsClause = CLAUSE_END.test(rest) || AND.test(rest);
  // "Xuất hàng giao cho chị Lan" delivers to her.
  const mayBeDelivery =
    label && /^giao cho/i.test(label[0]) && !CLAUSE_START.test(before.slice(0, label.index));
  if (
    label &&
    (inCharge || (!mayBeDelivery && (endsClause || asSubject(name, text, true) === "sure")))
  ) {
    return {
      start: label.index,
      end: inCharge ? name.end + inCharge.length : end,
      strength: "labelled",
    };
  }
  const beginsClause = CLAUSE_START.test(before) && !NOT_THE_DOER.test(before);
  const isObject = OBJECT_PLACE.test(before) || NOT_THE_DOER.test(before);
  if (
    inCharge &&
    (beginsClause || DO.test(before) || (!isObject && (name.isMarked || hasCapitals(name.words))))
  ) {
    return {
      start: DO.exec(before)?.index ?? name.start,
      end: name.end + inCharge.length,
      strength: "labelled",
    };
  }
  if (text[name.start] === "@") {
    return { start: name.start, end: name.end, strength: isObject ? "doubtful" : "mentioned" };
  }
  if (mayBeDelivery) return { start: label.index, end, strength: "doubtful" };
  if (!beginsClause) return undefined;
  // A list of people who are invited or sent something.
  const isListed =
    /, ?$/.test(before) &&
    /(?:^| )\p{Lu}\p{Ll}+, ?$/u.test(before.slice(1)) &&
    pattern("(?:^| )(?:cho|mời|với|gồm|gặp) ").test(before);
  if (isListed) return undefined;
  if (CLAUSE_END.test(rest)) return { start: name.start, end: name.end, strength: "sure" };
  const isDoer =
    asSubject(name, text, false) === "sure" &&
    (canFollowPerson(after(text, name)) || AND.test(rest));
  // After an instruction, "…, anh Minh duyệt" is a second step.
  const isSecondStep = beginsWithVerb(text) && /[,;] ?$/.test(before) && SECOND_STEP.test(rest);
  return isDoer
    ? { start: name.start, end, strength: isSecondStep ? "doubtful" : "sure" }
    : undefined;
}

/** Whoever the line may give the work to, in its order. `text` has its deadlines marked. */
export function findCandidates(text: string, members: readonly Colleague[]): Candidate[] {
  const candidates: Candidate[] = [];
  let from = 0;
  for (const start of wordStarts(text)) {
    if (start < from || EVERYONE.test(text.slice(start))) continue;
    const names = likeliest(namesAt(text, start, members), text);
    const stranger = STRANGER.exec(text.slice(start))?.[0];
    const isLonger =
      stranger &&
      names[0] &&
      text[start] !== "@" &&
      start + stranger.length > names[0].end &&
      !canFollowPerson(after(text, names[0]));
    const name =
      (isLonger ? undefined : names[0]) ??
      (stranger
        ? { start, end: start + stranger.length, people: [], words: stranger, isMarked: true }
        : undefined);
    if (!name) continue;
    const place = placed(name, text);
    if (place || name.isMarked) from = name.end;
    if (!place) continue;
    const joiner = text[start] === "@" ? undefined : AND.exec(text.slice(name.end))?.[0];
    const [partner] = joiner ? namesAt(text, name.end + joiner.length, members) : [];
    const together =
      partner &&
      (partner.isMarked || hasCapitals(partner.words) || !joiner?.includes(",")) &&
      !/^ ph.i h|^ h. tr/.test(text.slice(partner.end))
        ? partner
        : undefined;
    const people = [...(isLonger ? [] : names), ...(together ? [together] : [])].flatMap(
      (one) => one.people,
    );
    from = together?.end ?? from;
    candidates.push({
      ...place,
      // Whoever is not chosen stays in the title.
      end: together ? place.start : place.end,
      name: { start, end: from },
      userIds: [...new Set(people.map(({ userId }) => userId))],
    });
  }
  return candidates;
}
