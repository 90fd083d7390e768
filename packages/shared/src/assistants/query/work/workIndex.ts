import type { Sent } from "../../sentRecords";
import { type Document, documentOf, Searched } from "../matching";
import type { Setting } from "../query";
import { unique } from "../wording";

export type Task = Sent<"tasks">;
export type Prospect = Sent<"prospects">;

/** The Work assistant's records, ready to be looked through. */
export interface WorkIndex extends Setting {
  tasks: Document<Task>[];
  prospects: Document<Prospect>[];
  titles: Searched;
  assignees: { name: string }[];
  projects: string[];
}

export function indexWork(setting: Setting): WorkIndex {
  const { tasks = [], prospects = [] } = setting.records;
  const needsOf = ({ needs }: Prospect): string[] => needs.map(({ description }) => description);
  return {
    ...setting,
    tasks: tasks.map((task) =>
      documentOf(task, task.title, task.description, task.location, task.type, task.project),
    ),
    prospects: prospects.map((one) =>
      documentOf(one, one.name, one.industry, one.title, ...needsOf(one)),
    ),
    titles: new Searched(
      unique([
        ...tasks.flatMap(({ title, location }) => [title, location]),
        ...prospects.flatMap((one) => [one.name, one.industry, one.title, ...needsOf(one)]),
      ]),
    ),
    assignees: unique(tasks.map(({ assignee }) => assignee)).map((name) => ({ name })),
    projects: unique(tasks.map(({ project }) => project)),
  };
}
