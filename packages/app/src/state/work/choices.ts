import { useValue } from "@legendapp/state/react";
import type { Member } from "@nhip/shared/api/accounts";
import { isManager } from "@nhip/shared/records/viewer";
import { fold } from "@nhip/shared/text";
import { givenName } from "../../components/kit/Avatar";
import type { Option } from "../../components/kit/Segmented";
import { t } from "../../strings/workPages";
import { companyRecords, memberRecords, useRecords } from "../records";
import { useViewer } from "../session";
import { workFilter$ } from "./filter";
import { useNames } from "./names";

function sortedBy<T>(items: readonly T[], keyOf: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: fold(keyOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
}

export function useMembers(companyId: string): Member[] {
  const { records } = useRecords(memberRecords);
  const members = records.filter((member) => member.companyId === companyId);
  return sortedBy(members, ({ name }) => `${givenName(name)} ${name}`);
}

/** The user first. `kept` are people already on a task, who may have left since. */
export function useMemberOptions(
  companyId: string,
  kept: readonly string[] = [],
): Option<string>[] {
  const { memberName } = useNames();
  const { userId } = useViewer(companyId);
  const members = useMembers(companyId).map((member) => member.userId);
  return [...new Set([userId, ...members, ...kept])].map((value) => ({
    value,
    label: memberName(value),
  }));
}

/** "No project", then the active ones, and the `kept` one even if it is archived. */
export function useProjectOptions(
  companyId: string,
  kept?: string | null,
): Option<string | null>[] {
  const { records } = useRecords(companyRecords("projects"));
  const projects = records.filter(
    (project) => project.companyId === companyId && (!project.archived || project.id === kept),
  );
  return [
    { value: null, label: t("noProject") },
    ...sortedBy(projects, ({ name }) => name).map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function useTypeNames(companyId: string): string[] {
  const { records } = useRecords(companyRecords("task-types"));
  const types = records.filter((type) => type.companyId === companyId);
  return sortedBy([...new Set(types.map(({ name }) => name))], String);
}

export interface NewTaskDefaults {
  projectId: string | null;
  assigneeId: string;
}

/** A new task starts inside the filter, so that it shows in the list. Undefined while loading. */
export function useNewTaskDefaults(companyId: string): NewTaskDefaults | undefined {
  const { records: projects, status } = useRecords(companyRecords("projects"));
  const viewer = useViewer(companyId);
  const projectId = useValue(workFilter$.projectId);
  const assigneeId = useValue(workFilter$.assigneeId);
  const assignee = useMembers(companyId).find(({ userId }) => userId === assigneeId);
  if (status === "loading") return undefined;
  const project = projects.find(({ id }) => id === projectId);
  return {
    projectId: project?.companyId === companyId && !project.archived ? project.id : null,
    assigneeId: assignee && isManager(viewer) ? assignee.userId : viewer.userId,
  };
}
