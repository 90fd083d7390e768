import { dayIn } from "../../../work/when";
import { highest } from "../matching";
import { groupBy } from "../measure";
import type { Answer, Query } from "../query";
import { Wording } from "../wording";
import { headline, STATES } from "./headline";
import { linesOf } from "./lines";
import type { Entry } from "./select";
import type { WorkIndex } from "./workIndex";

export function ranking(query: Query, entries: Entry[], index: WorkIndex): Answer {
  const words = new Wording(index);
  const { by = "person", measure } = query;
  const keyOf = ({ task, occurrence }: Entry): string =>
    (by === "project"
      ? task.project
      : by === "day"
        ? (occurrence?.firstDay ?? (task.due && dayIn(task.due, index.timeZone)))
        : task.assignee) ?? "";
  const groups = groupBy(entries, keyOf).filter(([key]) => key);
  const idle =
    measure === "least" && by === "person" && !query.who
      ? index.assignees.filter(({ name }) => !groups.some(([key]) => key === name))
      : [];
  const top = highest(
    [...groups, ...idle.map(({ name }): [string, Entry[]] => [name, []])],
    ([, group]) => (measure === "least" ? -group.length : group.length),
  );
  const [first] = top;
  if (!first) return { headline: headline(query, [], words), items: [] };
  const keys = top.map(([key]) => key);
  const names = keys.map((key) => (by === "day" ? words.day(key) : key)).join(", ");
  const [enState, viState] = STATES[query.only ?? "open"] ?? [];
  const count = first[1].length;
  const when = query.only === "overdue" ? undefined : words.period(query.period);
  const focus = by === "person" ? { who: keys } : by === "project" ? { projects: keys } : {};
  return {
    headline: words.headline(
      count,
      [
        names,
        top.length > 1 ? "each have" : "has",
        measure === "least" ? "the fewest" : "the most",
        enState,
        when,
        `(${count})`,
      ],
      [
        when,
        names,
        top.length > 1 ? "cùng có" : "có",
        measure === "least" ? "ít việc" : "nhiều việc",
        viState,
        `nhất (${count} việc)`,
      ],
    ),
    ...linesOf(
      top.flatMap(([, group]) => group),
      { ...query, ...focus },
      index,
    ),
    focus: { ...focus, measure: undefined, by: undefined, subject: "tasks" },
  };
}

export const isRanking = ({ measure, about }: Query): boolean =>
  (measure === "most" || measure === "least") && !about;
