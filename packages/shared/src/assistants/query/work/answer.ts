import { isEvent } from "../../../work/rules";
import { MOST_ITEMS } from "../../replyStyles";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { Wording } from "../wording";
import { headline } from "./headline";
import { linesOf } from "./lines";
import { progress } from "./progress";
import { answerProspects } from "./prospects";
import { isRanking, ranking } from "./ranking";
import { selectEntries } from "./select";
import type { WorkIndex } from "./workIndex";

/** Whether the answer is a standing, which counts finished work too. */
export function isOverview(query: Query): boolean {
  const { about, measure, subject, only } = query;
  return (
    !about && !isRanking(query) && (measure === "progress" || (subject === "projects" && !only))
  );
}

export function answerWork(query: Query, index: WorkIndex): Answer | undefined {
  const { subject, measure, about, by, only, who, projects, period, part, tense } = query;
  if (subject === "prospects") return answerProspects(query, index);
  if (
    !subject &&
    !about &&
    !only &&
    !who &&
    !projects &&
    !period &&
    !part &&
    !tense &&
    (!measure || measure === "count")
  )
    return undefined;
  if (isOverview(query)) return progress(query, index);
  const words = new Wording(index);
  const all = selectEntries(query, index).filter(
    ({ task }) => subject !== "projects" || task.project,
  );
  if (isRanking(query) && (by || !only || only === "open")) return ranking(query, all, index);
  if (
    all.length > 1 &&
    (measure === "next" || measure === "last" || measure === "oldest" || isRanking(query))
  ) {
    const chosen =
      measure === "last"
        ? all.slice(-1)
        : all.slice(0, measure === "oldest" && only !== "overdue" ? 3 : 1);
    const name =
      measure === "last"
        ? words.say("The last", "Sau cùng")
        : measure === "next"
          ? words.say("The next", "Sớm nhất")
          : words.say("The most pressing", "Gấp nhất");
    return {
      headline: `${headline(query, all, words).slice(0, -1)}. ${name}:`,
      ...linesOf(chosen, query, index),
    };
  }
  const groups =
    by === "person" || by === "project"
      ? groupBy(all, ({ task }) => (by === "person" ? task.assignee : task.project) ?? "").filter(
          ([key]) => key,
        )
      : [];
  const shares = sortedBy(groups, ([, group]) => -group.length)
    .slice(0, MOST_ITEMS)
    .map(([name, group]) => `${name} (${group.length})`);
  // "Minh Phát thế nào?" is about the customer as well as the work for it.
  const customers =
    about && !subject && !only && (!measure || measure === "progress") && !by
      ? answerProspects({ about }, index).items
      : [];
  const lines = linesOf(all, query, index);
  const opening = headline(query, all, words);
  const owner = all.length === 1 ? all[0]?.task.assignee : undefined;
  return {
    headline:
      shares.length > 0 && !about ? `${opening.slice(0, -1)}: ${shares.join(", ")}.` : opening,
    items: [...lines.items, ...customers],
    total: all.length + customers.length,
    isUnsure:
      (subject === "meetings" || subject === "trips") && all.some(({ task }) => !isEvent(task)),
    // After "Ai phụ trách…?", "anh ấy" is that person.
    focus: owner && by === "person" ? { who: [owner], about: undefined, by: undefined } : undefined,
  };
}
