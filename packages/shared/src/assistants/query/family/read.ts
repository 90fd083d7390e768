import { periodFrom } from "../../../reading/periods";
import { foldedWords } from "../../../text";
import {
  highest,
  markAll,
  protectGlossary,
  runsIn,
  settle,
  type Term,
  termsHeld,
  termsOf,
} from "../matching";
import { firstOf, measureOf } from "../measure";
import type { Query, Reading } from "../query";
import type { Question } from "../question";
import { joined, takeWhen } from "../when";
import { takeWho } from "../who";
import { FAMILY_WORDS, type FamilyCue, RELATIONS } from "./cues";
import type { FamilyIndex } from "./familyIndex";

const EVENT_KINDS = ["anniversary", "memorial", "birthday", "wedding", "funeral"] as const;
const SEARCHED = ["classes", "exams", "events", "appointments", "breaks"] as const;

/** "Con gái tôi". */
function takeRelations(question: Question, { members }: FamilyIndex): string[] | undefined {
  const names = question.scan(RELATIONS).flatMap(({ words, cues }) => {
    const wanted = cues.flatMap(foldedWords);
    const found = members.filter(({ relation }) =>
      foldedWords(relation).some((word) => wanted.includes(word)),
    );
    if (found.length > 0) markAll(words, "name");
    return found.map(({ name }) => name);
  });
  return names.length > 0 ? names : undefined;
}

function subjectOf(cues: Set<FamilyCue>, terms: Term[]): Query["subject"] {
  if (firstOf(cues, EVENT_KINDS)) return "events";
  if (
    cues.has("exams") ||
    cues.has("transfer") ||
    (cues.has("term") && !cues.has("classes") && !cues.has("breaks"))
  )
    return "exams";
  if (cues.has("breaks")) return "breaks";
  if (
    cues.has("pickups") ||
    (cues.has("ends") && cues.has("classes") && !cues.has("extra") && terms.length === 0)
  )
    return "pickups";
  if (firstOf(cues, ["classes", "extra", "regular", "teacher", "off"])) return "classes";
  return (
    firstOf(cues, ["events", "appointments", "members"]) ??
    (cues.has("ends") && terms.length === 0 ? "pickups" : undefined)
  );
}

export function readFamily(
  question: Question,
  index: FamilyIndex,
  earlier?: Query["subject"],
): Reading {
  const { titles, members, today } = index;
  const runs = runsIn(question, titles, FAMILY_WORDS);
  // "Tiếng Anh" and "cô Mai" are not the children Anh and Mai.
  const longRuns = runs.filter((run) => run.length > 1).flat();
  const isMember = (run: typeof longRuns): boolean =>
    members.some(({ name }) =>
      foldedWords(name)
        .join()
        .endsWith(run.map(({ folded }) => folded).join()),
    );
  markAll(runs.filter((run) => run.length > 1 && !isMember(run)).flat(), "title");
  const who = takeWho(question, members, FAMILY_WORDS, today) ?? takeRelations(question, index);
  markAll(
    longRuns.filter(({ role }) => role === "title"),
    undefined,
  );
  const when = takeWhen(question, today, "recent", runs);
  markAll(runsIn(question, titles, FAMILY_WORDS).flat(), "title");
  protectGlossary(question, FAMILY_WORDS);
  // After "môn", "thi" or "học", even "Anh" or "ve" is a subject.
  question.words.forEach((word, at) => {
    if (
      !word.role &&
      (word.folded === "anh" || (!word.accented && titles.is([word]))) &&
      /^(?:mon|thi|hoc|tra)$/.test(question.words[at - 1]?.folded ?? "")
    )
      word.role = "title";
  });
  const cues = question.takeCues(FAMILY_WORDS);
  // Without accents, "thi" before a person is "thì".
  if (
    /\bthi (?:ai|con|cac|\p{Lu})/u.test(question.text) ||
    question.words.some(
      ({ folded, accented }, at) =>
        folded === "thi" && !accented && question.words[at + 1]?.role === "name",
    )
  ) {
    if (firstOf(cues, ["classes", "pickups", "extra"])) cues.delete("exams");
  }
  const terms = termsOf(question);

  const cued = subjectOf(cues, terms);
  const own = cued === "pickups" ? "classes" : cued;
  const held = SEARCHED.map((kind) => ({ kind, terms: termsHeld(terms, index[kind]) }));
  // "Nghỉ piano" is about a class, and "học lại sau Tết" about a break.
  const isInClassName = terms.some(({ pairs }) =>
    index.classes.some(({ name }) => pairs.some((pair) => name.has(pair))),
  );
  const mayStray =
    isInClassName ||
    !cued ||
    cued === "breaks" ||
    cued === "classes" ||
    (cued === "events" && !firstOf(cues, EVENT_KINDS));
  const preferred = own ?? (cues.has("brings") ? "events" : earlier);
  const [best] = highest(
    held.filter(({ kind }) => mayStray || kind === own || kind === "appointments"),
    (one) => one.terms.length + Number(one.kind === preferred) / 2,
  );
  const { about, unknown } = settle(terms, best?.terms ?? [], !!when.period);
  const period =
    joined(when) ??
    ((cues.has("now") && !about) ||
    (when.part &&
      !about &&
      cued !== "exams" &&
      !earlier &&
      !cues.has("when") &&
      !cues.has("follows"))
      ? periodFrom(today, "day")
      : undefined);
  let subject = about && best && best.kind !== own ? best.kind : cued;
  if (
    subject === "breaks" &&
    !about &&
    period &&
    (period.unit === "day" || period.unit === "weekend")
  )
    subject = "classes";
  const isOff = cues.has("off") || (cues.has("breaks") && subject === "classes");
  const only =
    subject === "events"
      ? EVENT_KINDS.filter((kind) => cues.has(kind)).length > 1 &&
        /\b(?:hay|v[àa]|ho[ặa]c|or|and) |,/.test(question.text)
        ? undefined
        : firstOf(cues, EVENT_KINDS)
      : subject === "exams"
        ? firstOf(cues, ["transfer", "term"])
        : isOff
          ? "off"
          : firstOf(cues, ["extra", "regular"]);
  const isBare =
    !subject &&
    (cues.has("day") || cues.has("children") || cues.has("subjects")) &&
    !cues.has("follows") &&
    question.words.length > 3;
  return {
    query: {
      ...measureOf(cues),
      subject: isBare ? (cues.has("subjects") ? "classes" : "day") : subject,
      only,
      who,
      about,
      period,
      part: when.part,
      by: cues.has("when") ? "day" : undefined,
    },
    unknown,
    cues,
  };
}
