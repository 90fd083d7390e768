/* The model rewords a question as a typed query. The figures are still worked out by our rules. */
import {
  type AnsweringDomain,
  GROUPINGS,
  MEASURES,
  ONLY,
  type Query,
  type Skill,
  SUBJECTS,
} from "@nhip/shared/assistants/query/query";
import { Question } from "@nhip/shared/assistants/query/question";
import { boundedDay } from "@nhip/shared/work/when";
import { z } from "zod";
import type { Inquiry } from "../inquiry";
import { todayLine } from "./chatPrompt";
import type { Prompt } from "./client";

const NONE = "none";
const TURN_LENGTH = 400;

function schemaOf(domain: AnsweringDomain) {
  return z.object({
    subject: z.enum([...SUBJECTS[domain], NONE]),
    only: z.enum([...ONLY[domain], NONE]),
    measure: z.enum(MEASURES),
    by: z.enum([...GROUPINGS, NONE]),
    person: z.string(),
    named: z.string(),
    from: z.string(),
    to: z.string(),
  });
}

export function queryPrompt(domain: AnsweringDomain, inquiry: Inquiry): Prompt {
  const instructions = `${todayLine(inquiry)} Turn the user's last question about their ${domain} records into JSON.
subject: one of ${SUBJECTS[domain].join(", ")}; "${NONE}" if it asks for advice, writing or anything that is not a look-up.
only: one of ${ONLY[domain].join(", ")}, or "${NONE}".
measure: one of ${MEASURES.join(", ")}. by: what a ranking is over: ${GROUPINGS.join(", ")}, or "${NONE}".
person: the name of whom it is about, "me" for the user, or "".
named: the few Vietnamese words by which it names a record, project or category, or "".
from, to: the first and last day asked about as YYYY-MM-DD, or "".`;
  const questions = inquiry.messages.filter(({ role }) => role === "user").slice(-3);
  return {
    messages: [
      { role: "system", content: instructions },
      { role: "user", content: questions.map(({ text }) => text.slice(0, TURN_LENGTH)).join("\n") },
    ],
    format: z.toJSONSchema(schemaOf(domain)),
  };
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1));
  } catch {
    return undefined;
  }
}

/** Undefined if it is no look-up, or names something that the records do not have. */
export function readQuery(reply: string, domain: AnsweringDomain, skill: Skill): Query | undefined {
  const filled = schemaOf(domain).safeParse(parsed(reply)).data;
  if (!filled || filled.subject === NONE) return undefined;
  const { subject, only, measure, by, person, named } = filled;
  const [from, to = from] = [filled.from, filled.to]
    .flatMap((day) => boundedDay.safeParse(day).data ?? [])
    .sort();
  const isMine = person === "me";
  // Names go through the same reader as a user's words, so they can only be the records' own.
  const { query: names, unknown } = skill.read(
    new Question(`${isMine ? "" : person} , ${named}`.slice(0, TURN_LENGTH)),
  );
  if (unknown.length > 0 || (named !== "" && !names.about && !names.projects && !names.who))
    return undefined;
  return {
    subject,
    measure,
    only: only === NONE ? undefined : only,
    by: by === NONE ? undefined : by,
    who: isMine && domain === "work" ? "me" : names.who,
    projects: names.projects,
    about: names.about,
    words: named,
    period: from && to ? { from, to, unit: from === to ? "day" : "days" } : undefined,
  };
}
