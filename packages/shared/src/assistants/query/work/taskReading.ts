import { periodFrom } from "../../../reading/periods";
import { phrase } from "../../../reading/phrases";
import { termsOf } from "../matching";
import { firstOf, measureOf } from "../measure";
import type { Query, Reading } from "../query";
import { Question } from "../question";
import { joined, type takeWhen } from "../when";
import type { WorkCue } from "./cues";
import type { WorkIndex } from "./workIndex";

/** A "chưa" or "not" that is part of no known phrase, as in "ai chưa có việc nào xong". */
const NEGATED = phrase(
  "(?:chưa|không|chẳng|not|no)(?: (?:có|bị|từng|hề|been|have|any|việc|nào|gì|tasks?))+ (?:xong|hoàn thành|trễ|quá hạn|chậm|overdue|late|done|finished)",
);
export const STATES = [
  "unassigned",
  "undated",
  "waiting",
  "onTime",
  "overdue",
  "cancelled",
  "todo",
  "open",
  "blocked",
  "doing",
  "done",
  "important",
  "repeating",
  "due",
] as const;

export function subjectOf(cues: Set<WorkCue>, namesProject: boolean): Query["subject"] {
  if (cues.has("meetings") && cues.has("trips")) return "agenda";
  if (cues.has("projects") && !namesProject) return "projects";
  return (
    firstOf(cues, ["trips", "meetings"]) ??
    (cues.has("tasks") && cues.has("agenda") ? "agenda" : firstOf(cues, ["tasks", "agenda"]))
  );
}

/** What has been taken from a question, before it is known what the question asks of it. */
interface Parts extends Pick<Query, "projects" | "about">, Pick<Reading, "unknown"> {
  cues: Set<WorkCue>;
  named: string[] | undefined;
  when: ReturnType<typeof takeWhen>;
}

/** The query of a question about tasks, meetings, trips or projects. */
export function taskReading(question: Question, parts: Parts, index: WorkIndex): Reading {
  const { cues, named, when, projects, about, unknown } = parts;
  const { today } = index;
  const ofTasks = subjectOf(cues, !!projects);
  const measured = measureOf(cues);
  // Where nobody stars anything, "quan trọng" is only a manner of speaking.
  if (!index.tasks.some(({ item }) => item.important)) cues.delete("important");
  if (ofTasks === "projects") cues.delete("doing");
  if (ofTasks === "meetings" || ofTasks === "trips") cues.delete("done");
  const state = firstOf(cues, STATES);
  if (state && !about && NEGATED.test(question.text)) cues.add("relates");
  const isMine =
    cues.has("me") &&
    !cues.has("everyone") &&
    !about &&
    state !== "unassigned" &&
    state !== "waiting" &&
    !(cues.has("who") && ofTasks !== "meetings" && ofTasks !== "agenda");
  const asksHow =
    /(?:th[ếe] n[àa]o|ra sao|^how (?:is|are)? ?(?!many|much|about))/i.test(question.text) &&
    (projects || named) &&
    !when.period;
  const period =
    joined(when) ??
    (cues.has("now") && ofTasks && ofTasks !== "tasks" && !state
      ? periodFrom(today, "day")
      : undefined);
  const isRestOf =
    period &&
    cues.has("remaining") &&
    question.words[0]?.folded !== "con" &&
    ofTasks &&
    ofTasks !== "tasks" &&
    period.from < today &&
    today <= period.to;
  const measure = cues.has("urgent")
    ? "oldest"
    : cues.has("progress") && (!state || state === "done" || state === "doing")
      ? "progress"
      : (measured.measure ??
        (cues.has("compare") && (named?.length ?? 0) > 1
          ? "most"
          : asksHow
            ? "progress"
            : undefined));
  const query: Query = {
    ...measured,
    measure,
    subject:
      ofTasks === "agenda" &&
      cues.has("who") &&
      (measure === "most" || measure === "least") &&
      !period
        ? "tasks"
        : ofTasks,
    // "Loan đang làm gì" asks for all that she holds.
    only:
      measure === "progress" ||
      (state === "doing" && (named || isMine) && !/d[ởo]\b|dở|progress/i.test(question.text))
        ? undefined
        : state,
    by:
      ofTasks === "projects"
        ? "project"
        : cues.has("when") && measure === "most"
          ? "day"
          : cues.has("who") || (named?.length ?? 0) > 1
            ? "person"
            : undefined,
    who: named ?? (isMine ? "me" : undefined),
    projects,
    about,
    period: isRestOf ? { from: today, to: period.to, unit: "days" } : period,
    part: when.part,
  };
  if (
    !query.subject &&
    (state || cues.has("remaining") || cues.has("urgent")) &&
    !about &&
    !cues.has("follows") &&
    question.words.length > 4
  )
    query.subject = state || !period ? "tasks" : undefined;
  // Without accents, "minh" may be me or the colleague Minh.
  const twoWays = question.words.find(
    ({ folded, accented, role }) => folded === "minh" && !accented && role === "cue",
  );
  const mayBeColleague =
    isMine && !named && twoWays && index.assignees.some(({ name }) => name.endsWith(" Minh"));
  return { query, unknown: mayBeColleague ? termsOf(new Question("minh")) : unknown, cues };
}
