import { endOf } from "../reading/hits";
import { meaningOf } from "../reading/meaning";
import { fieldAt, type Profile } from "../reading/profile";
import { covers, isA, isWithin, lengthOf, type Range } from "../reading/spans";
import { hasAccent, isCapitalised, type Word } from "../reading/words";
import { hitsOf } from "./cues";
import { type Draft, follows, isOpen, spansOf, take } from "./draft";

export interface Name {
  words: Word[];
  honorific?: Word;
}

/** A name after an honorific or "tên": "anh Tuấn", "chị lan", "Mr Sato". */
export function takeName(draft: Draft, isKnownName: (word: Word) => boolean): Name | undefined {
  const fullName = takeFullName(draft) ?? takeGivenNames(draft);
  if (fullName) return fullName;
  for (const lead of spansOf(draft, "@honorific")) {
    if (draft.isTaken[lead.from] || follows(draft, lead.from, "@owner")) continue;
    // In "gia sư toán cho bé Na" the name is the pupil's.
    if (
      follows(draft, lead.from, "@purpose") &&
      hitsOf(draft).some((hit) => endOf(hit) < lead.from)
    )
      continue;
    // Without accents, "co" opens a question far more often than it is "cô".
    if (
      lead.phrase.text === "cô" &&
      lead.likeness === "guess" &&
      !follows(draft, lead.from, "@request") &&
      !isCapitalised(draft.words[lead.to] ?? draft.words[lead.from]!)
    )
      continue;
    const { clause } = draft.words[lead.from]!;
    let to = lead.to;
    while (draft.words[to]?.clause === clause && isNameWord(draft, to, to === lead.to, isKnownName))
      to++;
    if (to === lead.to) continue;
    take(draft, { from: lead.from, to });
    return { words: draft.words.slice(lead.to, to), honorific: draft.words[lead.from] };
  }
  return undefined;
}

/** Three capitalised words from a family name on: "Phan Văn Luật", whatever "luật" means. */
function takeFullName(draft: Draft): Name | undefined {
  for (const { from } of spansOf(draft, "@surname")) {
    if (draft.isTaken[from] || follows(draft, from, "@at") || follows(draft, from, "@business"))
      continue;
    const isPlace = (index: number): boolean =>
      draft.spans.some((span) => span.from === index && span.phrase.place && lengthOf(span) > 1);
    let to = from;
    const isName = (index: number): boolean =>
      isCapitalised(draft.words[from]!)
        ? isCapitalised(draft.words[index]!)
        : index === from || startsWith(draft, index, "@givenName");
    while (to < draft.words.length && isName(to) && !isPlace(to)) to++;
    // In lower case, only a name that ends a short question is surely one.
    const isSure =
      isCapitalised(draft.words[from]!) ||
      (to === draft.words.length &&
        from < 4 &&
        !startsWith(draft, from, "@filler") &&
        !draft.spans.some((span) => span.from < from && span.to > from));
    if (to - from < 3 || !isSure) continue;
    take(draft, { from, to });
    return { words: draft.words.slice(from, to) };
  }
  return undefined;
}

/** Nothing but "Lan Anh" or "gọi Kim Cương" is a name, whatever else those words mean. */
function takeGivenNames(draft: Draft): Name | undefined {
  const from = draft.words.findIndex(
    (word, at) => isCapitalised(word) && startsWith(draft, at, "@givenName"),
  );
  const range = { from, to: draft.words.length };
  const words = draft.words.slice(from);
  const isName =
    from >= 0 &&
    words.length === 2 &&
    isOpen(draft, range) &&
    isCapitalised(words[1]!) &&
    startsWith(draft, from + 1, "@givenName") &&
    !startsWith(draft, from, "@honorific") &&
    !draft.spans.some(
      (span) =>
        span.from === from && lengthOf(span) > 1 && (span.phrase.place ?? span.phrase.employer),
    ) &&
    isWithin(
      { from: 0, to: from },
      draft.spans.filter((span) => isA(span, "@beforeLabel")),
    );
  if (!isName) return undefined;
  take(draft, range);
  return { words };
}

function startsWith({ spans }: Draft, index: number, group: string): boolean {
  return spans.some((span) => span.from === index && isA(span, group));
}

function isNameWord(
  draft: Draft,
  index: number,
  isFirst: boolean,
  isKnownName: (word: Word) => boolean,
): boolean {
  const word = draft.words[index]!;
  if (draft.isTaken[index] || /^[A-Z]{2,}$|\d/.test(word.written)) return false;
  const around = draft.spans.filter((span) => covers(span, index) && span.likeness !== "slip");
  const opensPhrase = around.some(
    (span) =>
      span.from === index &&
      span.phrase.isContent &&
      (lengthOf(span) > 1 || (!isFirst && word.written.length > 5)),
  );
  if (isCapitalised(word)) return isFirst ? !opensPhrase || isKnownName(word) : !opensPhrase;
  if (around.some((span) => isA(span, "@honorific") && !isA(span, "@givenName"))) return false;
  // "Khoa" and "sơn" are everyday words, but a name where nothing or a place follows.
  const isLast =
    index === draft.words.length - 1 ||
    draft.spans.some(
      (span) => span.from === index + 1 && (isA(span, "@at") || span.phrase.text === "the"),
    );
  const mayBeName =
    isFirst &&
    !around.some((span) => isA(span, "@particle") || isA(span, "@request")) &&
    (isLast || around.every((span) => !isA(span, "@filler") || span.likeness === "guess"));
  const isGrammar = around.some(
    (span) => isA(span, "@filler") && (!mayBeName || lengthOf(span) > 1),
  );
  const isContent = around.some(
    (span) =>
      span.phrase.isContent && (lengthOf(span) > 1 || (!isFirst && span.phrase.cues.length > 0)),
  );
  return (
    !isGrammar &&
    !isContent &&
    !around.some((span) => isA(span, "@doing") && span.likeness === "exact") &&
    isKnownName(word)
  );
}

export interface NameMatch {
  fit: number;
  range: Range;
}

/** Every word must be in the name. The given name, the right accents and the right gender fit best. */
export function matchName({ words, honorific }: Name, profile: Profile): NameMatch | undefined {
  if (profile.words.length === 0 || fieldAt(profile, 0) !== "name") return undefined;
  const { sound } = words[0]!.spelling;
  if (!profile.words.some((word) => word.text === 0 && word.spelling.sound === sound))
    return undefined;
  const { isAside, isName } = meaningOf(profile);
  const own = profile.words.filter((word, index) => word.text === 0 && !isAside[index]);
  let fit = 1;
  let last = -1;
  for (const { spelling, isBare } of words) {
    const tests = [
      (word: Word) => word.spelling.exact === spelling.exact,
      (word: Word) =>
        word.spelling.plain === spelling.plain && (isBare || word.isBare || !hasAccent(spelling)),
      (word: Word) => word.spelling.sound === spelling.sound,
    ];
    const rank = tests.findIndex((test) => own.some(test));
    if (rank < 0) return undefined;
    fit -= [0, isBare ? 0 : 0.1, 0.5][rank]!;
    const at = own.findLastIndex(tests[rank]!);
    // "Anh Lan" is not Lan Anh.
    if (at < last) fit -= 0.3;
    last = Math.max(last, at);
  }
  // "Hùng Hải Phòng" is not Hải, and "Hồng bạn Hùng" is hardly Hùng.
  const given = profile.words.findIndex((word, at) => isName[at] && word.spelling.sound === sound);
  if (given < 0) fit -= 0.45;
  else if (isName.indexOf(true) < isName.lastIndexOf(false, given)) fit -= 0.3;
  const next = own[last + 1];
  if (next && isName[last + 1] && next.clause === own[last]!.clause && !next.isBare) fit -= 0.2;
  const [asked, gender] = [
    genderOf(honorific ? [honorific] : []),
    genderOf(own.slice(0, -1).slice(0, 2)),
  ];
  if (asked && gender && asked !== gender) fit -= 0.2;
  if (
    honorific &&
    own[0]!.spelling.plain[0] === honorific.spelling.plain[0] &&
    asked === gender &&
    isName[0]
  )
    fit += 0.06;
  return fit > 0.25 ? { fit, range: { from: 0, to: own.length } } : undefined;
}

function genderOf(words: readonly Word[]): "female" | "male" | undefined {
  const plain = words.map((word) => word.spelling.plain);
  if (/^(?:c|chi|co|ba|di|mo|thim|ms|mrs|miss)$/.test(plain[0] ?? "") || plain[1] === "thi")
    return "female";
  if (/^(?:a|anh|chu|ong|cau|thay|mr)$/.test(plain[0] ?? "") || plain[1] === "van") return "male";
  return undefined;
}
