import type { RecordOf } from "@nhip/shared/records/resources";
import { companyRecords, type LoadStatus, useRecords } from "../records";
import { byName } from "./company";

/** The kinds of record that are little more than a name. */
export type NamedKind = "teams" | "task-types" | "projects";

export function useNamedRecords<Kind extends NamedKind>(
  kind: Kind,
  companyId: string | undefined,
): { records: RecordOf<Kind>[]; status: LoadStatus; retry(): void } {
  const source = useRecords(companyRecords(kind));
  return {
    ...source,
    records: source.records.filter((record) => record.companyId === companyId).sort(byName),
  };
}

export function useTeamOptions(companyId: string): { value: string; label: string }[] {
  return useNamedRecords("teams", companyId).records.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
}
