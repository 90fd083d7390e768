import { isEvent, isOpen, isOverdue, percentDone } from "../../../work/rules";
import { dayIn } from "../../../work/when";
import { counted, type Item } from "../../replyStyles";
import { groupBy, sortedBy } from "../measure";
import type { Answer, Query } from "../query";
import { isWithin } from "../when";
import { facts, sentence, Wording } from "../wording";
import { linesOf } from "./lines";
import { tasksInScope } from "./select";
import type { Task, WorkIndex } from "./workIndex";

/** The figures of the progress report: done, out of all that is not cancelled. */
function standing(tasks: Task[], index: WorkIndex): string {
  const words = new Wording(index);
  const count = (status: Task["status"]): number =>
    tasks.filter((task) => task.status === status).length;
  const counts = { todo: count("todo"), doing: count("doing"), done: count("done") };
  const [open, percent] = [counts.todo + counts.doing, percentDone(counts)];
  const late = tasks.filter((task) => isOverdue(task, index.now, index.timeZone)).length;
  if (percent === null) return words.say("no tasks", "chưa có việc nào");
  return facts(
    words.say(
      `${counts.done} of ${counted(open + counts.done, "task")} done (${percent}%)`,
      `xong ${counts.done} trên ${open + counts.done} việc (${percent}%)`,
    ),
    open && words.say(`${open} open`, `còn ${open} việc`),
    late && words.say(`${late} of them overdue`, `trong đó ${late} việc quá hạn`),
  );
}

export function progress(query: Query, index: WorkIndex): Answer {
  const words = new Wording(index);
  const { who, projects, period, subject } = query;
  const tasks = tasksInScope(query, index).filter(
    (task) =>
      !isEvent(task) &&
      (!period || (task.due && isWithin(period, dayIn(task.due, index.timeZone)))),
  );
  if (subject === "projects" && !projects) {
    const groups = groupBy(
      tasks.filter(({ project }) => project),
      ({ project }) => project ?? "",
    );
    return {
      headline: words.headline(
        groups.length,
        [counted(groups.length, "project")],
        [`có ${groups.length} dự án`],
      ),
      items: groups.map(([name, group]): Item => ({ text: `${name}: ${standing(group, index)}` })),
    };
  }
  const whose =
    facts(
      projects?.join(", "),
      who === "me" ? words.say("you", "bạn") : who?.join(", "),
      words.period(period),
    ) || words.say("all work", "toàn bộ công việc");
  const shown = sortedBy(
    tasks.filter((task) => task.status !== "cancelled"),
    (task) => `${Number(!isOpen(task))}${task.due ?? "9"}`,
  );
  return {
    headline: `${sentence(whose)}: ${standing(tasks, index)}.`,
    ...linesOf(
      shown.map((task) => ({ task, times: 1 })),
      query,
      index,
    ),
  };
}
