import { meaningOf } from "../reading/meaning";
import { fieldAt, type Profile } from "../reading/profile";
import { covers, isA, lengthOf, type Range } from "../reading/spans";
import { hasAccent, isCapitalised, type Word } from "../reading/words";
import { type Draft, follows, spansOf, take } from "./draft";

export interface Name {
  words: Word[];
  honorific?: Word;
}

/** A name after an honorific or "tên": "anh Tuấn", "chị lan", "Mr Sato". */
export function takeName(draft: Draft, isKnownName: (word: Word) => boolean): Name | undefined {
  for (const lead of spansOf(draft, "@honorific")) {
    if (draft.isTaken[lead.from] || follows(draft, lead.from, "@owner")) continue;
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
  return takeFullName(draft);
}

/** Three capitalised words from a family name on: "Phan Văn Luật", whatever "luật" means. */
function takeFullName(draft: Draft): Name | undefined {
  for (const { from } of spansOf(draft, "@surname")) {
    if (draft.isTaken[from] || follows(draft, from, "@at") || follows(draft, from, "@business"))
      continue;
    const isPlace = (index: number): boolean =>
      draft.spans.some((span) => span.from === index && span.phrase.place && lengthOf(span) > 1);
    let to = from;
    while (to < draft.words.length && isCapitalised(draft.words[to]!) && !isPlace(to)) to++;
    if (to - from < 3) continue;
    take(draft, { from, to });
    return { words: draft.words.slice(from, to) };
  }
  return undefined;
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
  return !isGrammar && !isContent && isKnownName(word);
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
  const { isAside } = meaningOf(profile);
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
    last = Math.max(last, own.findLastIndex(tests[rank]!));
  }
  const next = own[last + 1];
  if (next && isCapitalised(next) && next.clause === own[last]!.clause && !next.isBare) fit -= 0.2;
  const [asked, gender] = [
    genderOf(honorific ? [honorific] : []),
    genderOf(own.slice(0, -1).slice(0, 2)),
  ];
  if (asked && gender && asked !== gender) fit -= 0.2;
  return fit > 0.25 ? { fit, range: { from: 0, to: own.length } } : undefined;
}

function genderOf(words: readonly Word[]): "female" | "male" | undefined {
  const plain = words.map((word) => word.spelling.plain);
  if (/^(?:chi|co|ba|di|ms|mrs|miss)$/.test(plain[0] ?? "") || plain[1] === "thi") return "female";
  if (/^(?:anh|chu|ong|thay|mr)$/.test(plain[0] ?? "") || plain[1] === "van") return "male";
  return undefined;
}
