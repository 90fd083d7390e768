/* What a question can need of a large company's tasks, so that the rest stays on the device. */
import { readConversation } from "./query/conversation";
import { matching } from "./query/matching";
import { groupBy } from "./query/measure";
import type { Setting } from "./query/query";
import { isOverview } from "./query/work/answer";
import { readWork } from "./query/work/read";
import { selectEntries, tasksInScope } from "./query/work/select";
import { indexWork, type Task } from "./query/work/workIndex";

/** Up to this many, all go. */
export const FEW_TASKS = 1500;

export function tasksNeeded(questions: readonly string[], setting: Setting): Task[] {
  const index = indexWork(setting);
  const all = setting.records.tasks ?? [];
  const queries = questions.slice(-2).map(
    (_, at, last) =>
      readConversation(questions.slice(0, questions.length - last.length + at + 1), {
        read: (question) => readWork(question, index),
      }).query,
  );
  const query = queries.at(-1) ?? {};
  const answering = isOverview(query)
    ? tasksInScope(query, index)
    : selectEntries(query, index).map(({ task }) => task);
  // The server reads the question again, so it needs each name, and the records that were named.
  const names = [
    ...groupBy(all, ({ assignee }) => assignee ?? ""),
    ...groupBy(all, ({ project }) => project ?? ""),
  ].map(([, tasks]) => tasks[0]!);
  const named = queries.flatMap(({ about }) =>
    about ? matching(about, index.tasks, true).slice(0, 100) : [],
  );
  const isAboutTasks = query.subject !== "prospects" && Object.keys(query).length > 0;
  return [...new Set([...names, ...named, ...(isAboutTasks ? answering : [])])];
}

const sizeOf = (record: object): number =>
  new TextEncoder().encode(JSON.stringify(record)).length + 1;

/** The first records that fit in a number of bytes. */
export function within<Item extends object>(records: readonly Item[], bytes: number): Item[] {
  let room = bytes;
  return records.filter((record) => room > 0 && (room -= sizeOf(record)) >= 0);
}
