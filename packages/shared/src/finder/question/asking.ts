import { endOf, startOf } from "../reading/hits";
import { isA, type Range } from "../reading/spans";
import { hitsOf } from "./cues";
import { type Draft, spansOf } from "./draft";

/** A question this long tells a story, whether or not the tables know its problem. */
const LONG_QUESTION = 17;
const SHORT_QUESTION = 7;
/** How many words after "ai" or "luật sư" a condition may start. */
const REACH = 7;

export type IsAsked = (range: Range) => boolean;

/**
 * Whether words belong to the request or only to the story around it. "Bố tôi ở Hà Giang bị đau gối"
 * sets no condition on the doctor, while "có bác sĩ nào ở Hà Giang" does.
 */
export function askingPartOf(draft: Draft): IsAsked {
  const hits = hitsOf(draft);
  const problems = hits.filter(({ cue }) => cue.kind === "needs");
  const { length } = draft.words;
  if (length < (problems.length > 0 ? SHORT_QUESTION : LONG_QUESTION)) return () => true;
  const requests = spansOf(draft, "@request").filter((span) => !isA(span, "@need"));
  const asked: Range[] = [
    ...requests,
    ...hits.flatMap((hit) =>
      hit.cue.kind === "names" ? { from: startOf(hit), to: endOf(hit) } : [],
    ),
  ];
  return ({ from, to }) =>
    requests.some((request) => request.from >= to && request.from - to < 2) ||
    asked.some(
      (request) =>
        request.from <= from &&
        from - request.to < REACH &&
        (requests.length > 0 || from - request.to < 3),
    );
}
