import type { Company, Member } from "@nhip/shared/api/accounts";
import { isAdmin, viewerOf } from "@nhip/shared/records/viewer";
import { memberRecords, useRecords } from "../records";
import { useCompanies, useCompany, useMe } from "../session";

export function useAdminCompanies(): Company[] {
  const me = useMe();
  return useCompanies().filter(({ id }) => isAdmin(viewerOf(me, id)));
}

/** The chosen company if the user administers it, else one that they do. */
export function useAdminCompany(): Company | undefined {
  const companies = useAdminCompanies();
  const chosen = useCompany();
  return companies.find(({ id }) => id === chosen?.id) ?? companies[0];
}

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}

const collator = new Intl.Collator("vi", { numeric: true });

/** The company's own members, without the parent company's managers. */
export function useOwnMembers(companyId: string): Member[] {
  return useRecords(memberRecords)
    .records.filter((member) => member.companyId === companyId && !member.inherited)
    .sort(byName);
}
