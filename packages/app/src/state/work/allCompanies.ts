import { observable } from "@legendapp/state";
import type { Company } from "@nhip/shared/api/accounts";
import { isLeader, viewerOf, workCompanies } from "@nhip/shared/records/viewer";
import { localValue, useLocalValue } from "../records";
import { currentMe, useCompanies, useCompany, useMe } from "../session";

/** Work lists every company at once. The other modules keep the chosen one. */
export const showsAll = localValue("workShowsAll.v1", false);

export function useShowsAll(): boolean {
  const hasSeveral = useCompanies().length > 1;
  return useLocalValue(showsAll).value && hasSeveral;
}

/** Of the companies that Work shows, those in which the user manages anyone. */
export function useManagedCompanies(): Company[] {
  const me = useMe();
  const chosenId = useCompany()?.id;
  const isAll = useShowsAll();
  return me.companies.filter(({ id }) => (isAll || id === chosenId) && isLeader(viewerOf(me, id)));
}

export const asksCompany$ = observable(false);

let waiting: (() => void) | undefined;

/** New work belongs to one company, so with all of them shown Work first asks which. */
export async function inOneCompany(add: () => void): Promise<void> {
  if (workCompanies(currentMe()).length < 2 || !(await showsAll.read())) return add();
  waiting = add;
  asksCompany$.set(true);
}

export function resumeAdding(): void {
  waiting?.();
  waiting = undefined;
}
