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
import type { Question, Word } from "../question";
import { takeWhen } from "../when";
import { takeWho } from "../who";
import { WORK_WORDS, type WorkCue } from "./cues";
import { takeProjects } from "./projects";
import { STATES, subjectOf, taskReading } from "./taskReading";
import type { WorkIndex } from "./workIndex";

function prospectQuery({ text }: Question, cues: Set<WorkCue>, about: Query["about"]): Query {
  const isOpen =
    cues.has("open") ||
    cues.has("doing") ||
    (/[đd]ang|nhu c[ầa]u|c[ơo] h[ộo]i|need|opportun/i.test(text) && !/nh[ấa]t|most/i.test(text)) ||
    undefined;
  const only = firstOf(cues, ["lost", "won"]) ?? (isOpen && "open");
  return { subject: "prospects", only, about, measure: measureOf(cues).measure };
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
  return isProspects
    ? { query: prospectQuery(question, cues, about), unknown, cues }
    : taskReading(question, { cues, named, when, projects, about, unknown }, index);
}
