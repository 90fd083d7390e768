import { workCompanies } from "@nhip/shared/records/viewer";
import { t } from "../../strings/work";
import { companyRecords, memberRecords, useRecords } from "../records";
import { useMe } from "../session";

export interface Names {
  /** Also names people who have left. Empty while the members load. */
  memberName(userId: string): string;
  projectName(projectId: string | null): string | undefined;
  /** Only for a user who has several. */
  companyName(companyId: string): string | undefined;
}

const indexes = new WeakMap<object, Map<string, string>>();

function nameIn<Key extends string>(
  records: readonly Record<Key | "name", string>[],
  key: Key,
  id: string,
): string | undefined {
  if (!indexes.has(records))
    indexes.set(records, new Map(records.map((record) => [record[key], record.name])));
  return indexes.get(records)?.get(id);
}

/** The names of people and projects, in all the user's companies. */
export function useNames(): Names {
  const me = useMe();
  const { user, formerMembers } = me;
  const { records: members, status } = useRecords(memberRecords);
  const { records: projects } = useRecords(companyRecords("projects"));
  return {
    memberName: (userId) =>
      userId === user.id
        ? user.name
        : (nameIn(members, "userId", userId) ??
          nameIn(formerMembers, "userId", userId) ??
          (status === "ready" ? t("formerMember") : "")),
    companyName: (companyId) =>
      workCompanies(me).length > 1 ? nameIn(me.companies, "id", companyId) : undefined,
    projectName: (projectId) => (projectId ? nameIn(projects, "id", projectId) : undefined),
  };
}
