import { useValue } from "@legendapp/state/react";
import type { Member } from "@nhip/shared/api/accounts";
import { mayAssignTo } from "@nhip/shared/records/task";
import { fold } from "@nhip/shared/text";
import { givenName } from "../../components/kit/Avatar";
import type { Option } from "../../components/kit/Segmented";
import { t } from "../../strings/workPages";
import { companyRecords, memberRecords, useLocalValue, useRecords } from "../records";
import { useViewer } from "../session";
import { workFilter$ } from "./filter";
import { useMemberChoice } from "./memberChoices";
import { lastReviewChoice } from "./reviewChoice";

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
  const choiceOf = useMemberChoice(companyId);
  const { userId } = useViewer(companyId);
  const members = useMembers(companyId).map((member) => member.userId);
  return [...new Set([userId, ...members, ...kept])].map(choiceOf);
}

/** Those whom the user may give work to, and the one who has it now. */
export function useAssigneeOptions(companyId: string, current?: string): Option<string>[] {
  const viewer = useViewer(companyId);
  const members = useMemberOptions(companyId, current ? [current] : []);
  return members.filter(({ value }) => value === current || mayAssignTo(viewer, value));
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
  needsReview: boolean;
}

/** A new task starts inside the filter, so that it shows in the list. Undefined while loading. */
export function useNewTaskDefaults(companyId: string): NewTaskDefaults | undefined {
  const { records: projects, status } = useRecords(companyRecords("projects"));
  const viewer = useViewer(companyId);
  const projectId = useValue(workFilter$.projectId);
  const assigneeId = useValue(workFilter$.assigneeId);
  const assignee = useMembers(companyId).find(({ userId }) => userId === assigneeId);
  const review = useLocalValue(lastReviewChoice);
  if (status === "loading" || review.status === "loading") return undefined;
  const project = projects.find(({ id }) => id === projectId);
  return {
    projectId: project?.companyId === companyId && !project.archived ? project.id : null,
    assigneeId: assignee && mayAssignTo(viewer, assignee.userId) ? assignee.userId : viewer.userId,
    needsReview: review.value,
  };
}
