import { observable } from "@legendapp/state";
import type { Day } from "@nhip/shared/days";
import type { Task } from "@nhip/shared/records/task";
import type { BriefPart } from "@nhip/shared/report/brief";
import { fold } from "@nhip/shared/text";
import { holdUpReason } from "@nhip/shared/work/holdUps";
import { isOpen } from "@nhip/shared/work/rules";
import { dayIn } from "@nhip/shared/work/when";
import type { Brief } from "../../../state/report/useBrief";
import { useTeams } from "../../../state/report/useTeams";
import { useMe } from "../../../state/session";
import { useNames } from "../../../state/work/names";
import { timeZoneOf } from "../../../state/work/time";
import { t } from "../../../strings/brief";
import { t as report } from "../../../strings/report";
import { t as panel } from "../../../strings/reportPanel";
import { formatRange } from "../../../ui/format";
import { companiesText, fullName } from "../namedReport";

export const GROUPINGS = ["team", "project", "person"] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** One choice for the screen and for what is shared. */
export const grouping$ = observable<Grouping>("team");

/** A task in the words of a report. */
export interface NamedTask extends Record<Grouping, string | null> {
  task: Task;
  company: string;
  timeZone: string;
  due: Day | null;
  finishedOn: Day | null;
  reason: string | null;
  /** Tells apart groups of one name. */
  keys: Record<Grouping, string | null>;
}

export interface WorkGroup {
  id: string;
  title: string;
  tasks: NamedTask[];
}

export interface WorkNamer {
  nameTask(task: Task): NamedTask;
  /** By company and name, with the work that has no project or department last. */
  groupsOf(tasks: readonly Task[], by: Grouping): WorkGroup[];
}

export function useWorkNamer(companyIds: readonly string[]): WorkNamer {
  const { companies } = useMe();
  const { memberName, projectName } = useNames();
  const { teamOf, teamName } = useTeams();

  function nameTask(task: Task): NamedTask {
    const timeZone = timeZoneOf(companies, task.companyId);
    return {
      task,
      timeZone,
      company: companiesText([task.companyId], companies),
      team: teamName(teamOf(task)) ?? null,
      project: projectName(task.projectId) ?? null,
      person: memberName(task.assigneeId),
      due: task.due && dayIn(task.due, timeZone),
      finishedOn: task.completedAt && dayIn(task.completedAt, timeZone),
      reason: isOpen(task) ? holdUpReason(task) : null,
      keys: { team: teamOf(task), project: task.projectId, person: task.assigneeId },
    };
  }

  function groupsOf(tasks: readonly Task[], by: Grouping): WorkGroup[] {
    const groups = new Map<string, WorkGroup & { order: string }>();
    for (const named of tasks.map(nameTask)) {
      const id = `${named.task.companyId}/${named.keys[by]}`;
      if (groups.get(id)?.tasks.push(named)) continue;
      const name = named[by] ?? (by === "team" ? report("noTeam") : panel("noProject"));
      const title = fullName({ name, place: companyIds.length > 1 ? named.company : undefined });
      const order = fold(`${named.company} ${Number(named[by] === null)} ${name}`);
      groups.set(id, { id, title, order, tasks: [named] });
    }
    return [...groups.values()].sort((a, b) => (a.order < b.order ? -1 : 1));
  }

  return { nameTask, groupsOf };
}

/** With its days, for the parts that have any. */
export function partTitle(part: BriefPart, { ranges }: Brief): string {
  const isDated = part === "finished" || part === "next";
  return isDated ? t(`${part}In`, { range: formatRange(ranges[part]) }) : t(part);
}
