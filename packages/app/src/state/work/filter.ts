import { observable } from "@legendapp/state";
import { useLayoutEffect } from "react";
import { useCompany, useUser } from "../session";
import { useShowsAll } from "./allCompanies";

export interface WorkFilter {
  /** Null for every project, and `NO_PROJECT` for tasks that have none. */
  projectId: string | null;
  teamId: string | null;
  assigneeId: string | null;
  /** Pressing a task in the list selects it rather than opening it. */
  selecting: boolean;
}

const UNFILTERED: WorkFilter = {
  projectId: null,
  teamId: null,
  assigneeId: null,
  selecting: false,
};

export const workFilter$ = observable<WorkFilter>({ ...UNFILTERED });

let filterOwner = "";

/** A filter names one company's projects and people, so it ends with that company or user. */
export function useFilterReset(): void {
  const companyId = useCompany()?.id;
  const owner = `${useUser().id}/${useShowsAll() || companyId}`;
  useLayoutEffect(() => {
    if (owner !== filterOwner) workFilter$.set({ ...UNFILTERED });
    filterOwner = owner;
  }, [owner]);
}
