import { periodFrom } from "../../../reading/periods";
import { phrase } from "../../../reading/phrases";
import { beginsWithVerb } from "../../../reading/verbs";
import {
  isIn,
  markAll,
  protectGlossary,
  runsIn,
  Searched,
  settle,
  termsHeld,
  termsOf,
} from "../matching";
import { firstOf, measureOf } from "../measure";
import type { Query, Reading } from "../query";
import { Question, type Word } from "../question";
import { joined, takeWhen } from "../when";
import { takeWho } from "../who";
import { WORK_WORDS, type WorkCue } from "./cues";
import { takeProjects } from "./projects";
import type { WorkIndex } from "./workIndex";

/** A "chưa" or "not" that is part of no known phrase, as in "ai chưa có việc nào xong". */
const NEGATED = phrase(
  "(?:chưa|không|chẳng|not|no)(?: (?:có|bị|từng|hề|been|have|any|việc|nào|gì|tasks?))+ (?:xong|hoàn thành|trễ|quá hạn|chậm|overdue|late|done|finished)",
);
const STATES = [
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

function subjectOf(cues: Set<WorkCue>, namesProject: boolean): Query["subject"] {
  if (cues.has("meetings") && cues.has("trips")) return "agenda";
  if (cues.has("projects") && !namesProject) return "projects";
  return (
    firstOf(cues, ["trips", "meetings"]) ??
    (cues.has("tasks") && cues.has("agenda") ? "agenda" : firstOf(cues, ["tasks", "agenda"]))
  );
}

export function readWork(question: Question, index: WorkIndex): Reading {
  const { titles, today } = index;
  const firstRuns = runsIn(question, titles, WORK_WORDS);
  let projects = takeProjects(question, index, firstRuns);
  const isColleague = (run: Word[]): boolean =>
    new Searched(index.assignees.map(({ name }) => name)).has(run);
  // "Minh Phát" is a customer before "Minh" is a colleague.
  const longRuns = firstRuns.filter(
    (run) => run.length > 1 && !isColleague(run) && run.every(({ role }) => !role),
  );
  markAll(longRuns.flat(), "title");
  let named = takeWho(question, index.assignees, WORK_WORDS, today);
  markAll(longRuns.flat(), undefined);
  const when = takeWhen(question, today, "recent", firstRuns);
  markAll(runsIn(question, titles, WORK_WORDS).flat(), "title");
  protectGlossary(question, WORK_WORDS);
  const cues = question.takeCues(WORK_WORDS);
  if (named && cues.delete("excludes"))
    named = index.assignees.map(({ name }) => name).filter((name) => !named?.includes(name));
  if (cues.has("who") && cues.has("free") && !cues.has("me")) cues.add("least");
  const all = termsOf(question);
  const fitting =
    all.length > 0
      ? index.projects.filter((name) => all.every((term) => isIn(new Searched([name]), term)))
      : [];
  const isInOneTitle = index.tasks.some(({ name }) => all.every((term) => isIn(name, term)));
  if (fitting.length > 0 && (cues.has("projects") || !isInOneTitle)) projects ??= fitting;
  // "The Long Biên warehouse" only repeats the project's name.
  const terms = all.filter((term) => !isIn(new Searched(projects ?? []), term));

  const [inTasks, inProspects] = [termsHeld(terms, index.tasks), termsHeld(terms, index.prospects)];
  const ofTasks = subjectOf(cues, !!projects);
  const isSales =
    cues.has("prospects") ||
    (!ofTasks && !named && !projects && (cues.has("won") || cues.has("lost")));
  const leansToSales =
    (isSales && !named && (!ofTasks || !when.period)) ||
    (cues.has("wants") && !ofTasks && inProspects.length > 0);
  const isOnlyVerb = isSales && inTasks.length === 1 && beginsWithVerb(inTasks[0]?.text ?? "");
  const isProspects =
    inProspects.length === inTasks.length || isOnlyVerb
      ? leansToSales && !(ofTasks && inTasks.length > 0)
      : inProspects.length > inTasks.length;
  const { about, unknown } = settle(
    terms,
    isProspects ? inProspects : inTasks,
    isSales || !!(when.period ?? firstOf(cues, STATES)),
  );
  const measured = measureOf(cues);
  if (isProspects) {
    const isOpen =
      cues.has("open") ||
      cues.has("doing") ||
      (/[đd]ang|nhu c[ầa]u|c[ơo] h[ộo]i|need|opportun/i.test(question.text) &&
        !/nh[ấa]t|most/i.test(question.text)) ||
      undefined;
    const only = firstOf(cues, ["lost", "won"]) ?? (isOpen && "open");
    return {
      query: { subject: "prospects", only, about, measure: measured.measure },
      unknown,
      cues,
    };
  }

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
