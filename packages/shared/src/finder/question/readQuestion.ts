import type { Day } from "../../days";
import { TRADES } from "../knowledge/trades";
import { lineageOf } from "../reading/hierarchy";
import { endOf, hitCovers, startOf } from "../reading/hits";
import type { Speller, Word } from "../reading/words";
import { askingPartOf } from "./asking";
import { takeCloseness } from "./closeness";
import type { Condition } from "./condition";
import { takeContact } from "./contact";
import { hitsOf } from "./cues";
import { type Draft, draftOf, spansOf } from "./draft";
import { takeEmployers } from "./employers";
import { takeExclusions } from "./exclusions";
import { type Chunk, chunksOf } from "./leftovers";
import { type Name, takeName } from "./names";
import { takePlaces } from "./places";
import { takeUnlistedPlace } from "./unlistedPlace";
import { type Wants, wantsOf } from "./wants";
import { type WholeLabel, wholeLabelOf } from "./wholeLabel";

/** Who is asked for, apart from conditions. */
export interface Subject {
  wants: Wants;
  name?: Name;
  /** Every word that carries meaning. */
  chunks: Chunk[];
  /** Those that no wanted trade accounts for. */
  leftovers: Chunk[];
  /** An unknown speciality of a broad trade: "cờ vây" in "giáo viên cờ vây". */
  speciality?: Chunk;
  mentionedPlaces: string[];
}

export interface Request {
  /** A person must fit them all. Empty if only conditions were given. */
  subjects: Subject[];
  conditions: Condition[];
  isFollowUp: boolean;
  label?: WholeLabel;
}

export interface ReadingContext {
  today: Day;
  speller: Speller;
  isKnownName: (word: Word) => boolean;
  isInRecords: (word: Word) => boolean;
}

/** Reads the last question, and as many before it as it builds on. */
export function readRequest(questions: readonly string[], context: ReadingContext): Request {
  const draft = draftOf(questions.at(-1) ?? "", context.speller, context.isInRecords);
  const request = readQuestion(draft, context);
  const link = questions.length > 1 ? linkOf(request, draft) : undefined;
  if (!link) return request;
  const earlier = readRequest(questions.slice(0, -1), context);
  const kept = earlier.conditions.filter(
    ({ kind }) => kind === "exclusion" || !request.conditions.some((other) => other.kind === kind),
  );
  return {
    subjects: link === "narrows" ? [...earlier.subjects, ...request.subjects] : request.subjects,
    conditions: [...kept, ...request.conditions],
    isFollowUp: true,
  };
}

function readQuestion(draft: Draft, { today, isKnownName }: ReadingContext): Request {
  const label = wholeLabelOf(draft);
  const isAsked = askingPartOf(draft);
  const conditions = [
    ...takeContact(draft, today, isAsked),
    ...takeCloseness(draft, isAsked),
    ...takeExclusions(draft, isKnownName),
    ...takeEmployers(draft, isAsked),
  ];
  const name = takeName(draft, isKnownName);
  const hits = hitsOf(draft);
  const isProblem = hits.some(({ cue }) => cue.kind === "needs");
  const isAboutTravel = hits.some(({ cue }) => lineageOf(cue.trade).has("crossBorder"));
  const places = takePlaces(
    draft,
    isAboutTravel,
    (span) =>
      !isAsked(span) || hits.some((hit) => hit.spans.length > 1 && hit.spans.includes(span)),
  );
  // In a told problem, "kẹt ở Cát Lái" is where it happened.
  const others = isProblem ? [] : takeUnlistedPlace(draft, isAsked);
  const wants = wantsOf(draft);
  const chunks = chunksOf(draft);
  const leftovers = chunksOf(draft, (index) => wants.main.some((hit) => hitCovers(hit, index)));
  const subject = {
    wants,
    name: name && !isPatient(name, wants) ? name : undefined,
    chunks,
    leftovers,
    speciality: specialityOf(wants, leftovers),
    // Those in a province as it was come before those whose own was merged into it.
    mentionedPlaces: [...places.mentioned, ...places.required],
  };
  const hasSubject =
    name !== undefined || wants.trades.length + chunks.length + places.mentioned.length > 0;
  return {
    subjects: hasSubject ? [subject] : [],
    conditions: [...places.conditions, ...others, ...conditions],
    isFollowUp: false,
    label,
  };
}

/** "Bé Bơ nóng hầm hập" asks for a doctor, though Bơ is in the label of her teacher. */
function isPatient({ honorific }: Name, wants: Wants): boolean {
  const isChild = ["be", "thang"].includes(honorific?.spelling.plain ?? "");
  return isChild && wants.isStory && wants.trades.length > 0;
}

function specialityOf(
  { main: [hit], isStory }: Wants,
  leftovers: readonly Chunk[],
): Chunk | undefined {
  if (!hit || isStory) return undefined;
  // Not just any supplier will do for "a garlic supplier".
  if (TRADES[hit.cue.trade]?.kind !== "broad" && hit.cue.trade !== "supplier") return undefined;
  return leftovers.find(
    (chunk) =>
      (chunk.from >= endOf(hit) && chunk.from - endOf(hit) < 2) || chunk.to === startOf(hit),
  );
}

/** "Ở Hà Nội thôi" narrows the last answer; "còn kế toán thì sao" swaps its trade. */
function linkOf({ subjects, conditions }: Request, draft: Draft): "narrows" | "swaps" | undefined {
  const has = (group: string): boolean => spansOf(draft, group).length > 0;
  if (subjects.length > 0) {
    if (has("@amongThem") || (has("@narrowing") && !has("@request") && draft.words.length < 8))
      return "narrows";
    return has("@whatAbout") ? "swaps" : undefined;
  }
  if (has("@amongThem") || has("@narrowing")) return "narrows";
  const isWholeQuestion =
    has("@everyone") ||
    (has("@request") && conditions.some(({ kind }) => kind === "contact" || kind === "employer"));
  return conditions.length > 0 && !isWholeQuestion ? "narrows" : undefined;
}
