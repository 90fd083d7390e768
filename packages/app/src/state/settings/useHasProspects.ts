import { can } from "@nhip/shared/records/rights";
import { viewerOf } from "@nhip/shared/records/viewer";
import { useEffect, useSyncExternalStore } from "react";
import { companyRecords } from "../records";
import { useMe } from "../session";

/** Sales staff and managers may add prospects. Other staff read only those handed to them. */
export function useHasProspects(): boolean {
  const me = useMe();
  const mayAdd = me.companies.some(({ id }) =>
    can(viewerOf(me, id), "create", "prospect-companies"),
  );
  const holdsCompanies = useHoldsAny("prospect-companies", !mayAdd);
  const holdsContacts = useHoldsAny("prospect-contacts", !mayAdd);
  return mayAdd || holdsCompanies || holdsContacts;
}

/** Reads nothing unless `isAsked`, so that a manager's prospects do not slow Home. */
function useHoldsAny(type: "prospect-companies" | "prospect-contacts", isAsked: boolean): boolean {
  const records = companyRecords(type);
  useEffect(() => {
    if (isAsked) records.load().catch(() => {});
  }, [records, isAsked]);
  return useSyncExternalStore(
    records.subscribe,
    () => isAsked && records.isLoaded() && records.all().length > 0,
  );
}
