import { markAll, runsIn, Searched } from "../matching";
import type { Question, Word } from "../question";
import { WORK_WORDS } from "./cues";
import type { WorkIndex } from "./workIndex";

/** A project is named by two of its words, its whole name, or one word after "dự án". */
export function takeProjects(
  question: Question,
  { projects }: WorkIndex,
  titleRuns: Word[][],
): string[] | undefined {
  const names = new Searched(projects);
  const common = new Set(question.scan(WORK_WORDS).flatMap(({ words }) => words));
  const singles = question.words
    .filter(
      (word, index) =>
        !word.role &&
        !common.has(word) &&
        (names.is([word]) ||
          ((/^(?:an|project)$/.test(question.words[index - 1]?.folded ?? "") ||
            question.words[index + 1]?.folded === "project") &&
            names.has([word]))),
    )
    .map((word) => [word]);
  const isInLongerTitle = (run: Word[]): boolean =>
    titleRuns.some(
      (title) => title.length > run.length && run.every((word) => title.includes(word)),
    );
  const [run] = [...runsIn(question, names, WORK_WORDS), ...singles].filter(
    (each) => !isInLongerTitle(each),
  );
  const isWhole = run && names.is(run);
  const saysProject = /d[ựu] [áa]n|project/i.test(question.text);
  // Part of a project's name may as well be part of a task's.
  if (
    !run ||
    (!isWhole &&
      !saysProject &&
      titleRuns.some((title) => title.includes(run[0]!)) &&
      !run.some((word) => question.isCapitalised(word)))
  )
    return undefined;
  markAll(run, "name");
  return projects.filter((project) => new Searched([project])[isWhole ? "is" : "has"](run));
}
