import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { overlaps, type Span } from "../reading/spans";
import { type Draft, follows, spansOf } from "./draft";

const FOR_EACH_SIGN = 0.9;
const MOST_SIGNS = 4;
/** What is left of a trade that a patient's story only passes by: the plumber in "tia nước yếu". */
const PASSED_BY = 0.5;
/** An animal named this early is the one who is ill. */
const OPENING_WORDS = 5;

/**
 * A long story mentions many things, but the way it is told shows whether it is meant for a doctor
 * or a lawyer. Changes the trades' scores to suit.
 */
export function withRegister(draft: Draft, scores: Map<string, number>): Map<string, number> {
  const [legal, medical] = [signsOf(draft, "@legalTalk"), signsOf(draft, "@patientTalk")];
  const result = new Map(scores);
  if (legal > 0 && legal >= medical) {
    const lawyers = [...scores].filter(([trade]) => lineageOf(trade).has("lawyer"));
    const [trade = "lawyer", score = 0] = lawyers.sort((a, b) => b[1] - a[1])[0] ?? [];
    const least = legal > 1 ? Math.max(0, ...scores.values()) * PASSED_BY : 0;
    if (legal > 1 || score > 0) result.set(trade, Math.max(least, score + legal * FOR_EACH_SIGN));
  } else if (medical > 1 && !isAboutAnimal(draft)) {
    for (const [trade, score] of scores) {
      const isDoctor = lineageOf(trade).has("doctor") && !TRADES[trade]?.kind;
      if (isDoctor) result.set(trade, score * (1 + medical / MOST_SIGNS));
      else if (!isCarer(trade)) result.set(trade, score * PASSED_BY);
    }
  }
  return result;
}

function isCarer(trade: string): boolean {
  return ["healthcare", "psychology", "elderCare", "massage"].some((field) =>
    lineageOf(trade).has(field),
  );
}

function signsOf(draft: Draft, group: string): number {
  const signs: Span[] = [];
  for (const span of draft.spans) {
    const isSign = span.likeness !== "slip" && span.phrase.terms.includes(group);
    if (isSign && !signs.some((other) => overlaps(other, span) || other.phrase === span.phrase))
      signs.push(span);
  }
  return Math.min(signs.length, MOST_SIGNS);
}

function isAboutAnimal(draft: Draft): boolean {
  const [animal] = [...spansOf(draft, "@pet"), ...spansOf(draft, "@livestock")].sort(
    (a, b) => a.from - b.from,
  );
  // Not so in "tôi bị chó cắn".
  return (
    animal !== undefined && animal.from < OPENING_WORDS && !follows(draft, animal.from, "@suffers")
  );
}
