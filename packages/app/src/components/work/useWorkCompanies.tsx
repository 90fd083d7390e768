import { useValue } from "@legendapp/state/react";
import { useState } from "react";
import { chooseCompany, useCompanies, useCompany } from "../../state/session";
import { asksCompany$, resumeAdding, showsAll, useShowsAll } from "../../state/work/allCompanies";
import { t as words } from "../../strings/companySwitch";
import { t } from "../../strings/workPages";
import { PickerSheet } from "../kit/PickerSheet";
import type { CompanySwitch } from "../shell/useCompanySwitch";

async function show(companyId: string | null): Promise<void> {
  if (companyId) chooseCompany(companyId);
  await showsAll.set(companyId === null);
}

function addIn(companyId: string): void {
  chooseCompany(companyId);
  resumeAdding();
}

/** Work's own company switch, which also offers all of them at once. */
export function useWorkCompanies(): CompanySwitch {
  const options = useCompanies().map(({ id, name }) => ({ value: id, label: name }));
  const company = useCompany();
  const isAll = useShowsAll();
  const isAdding = useValue(asksCompany$);
  const [open, setOpen] = useState(false);
  return {
    titleProps: {
      subtitle: isAll ? t("allCompanies") : company?.name,
      onTitlePress: options.length > 1 ? () => setOpen(true) : undefined,
    },
    sheet: (
      <>
        <PickerSheet
          open={open}
          onClose={() => setOpen(false)}
          title={words("switchCompany")}
          options={[{ value: null, label: t("allCompanies") }, ...options]}
          chosen={[isAll ? null : (company?.id ?? null)]}
          onPick={show}
        />
        <PickerSheet
          open={isAdding}
          onClose={() => asksCompany$.set(false)}
          title={t("addIn")}
          options={options}
          chosen={[]}
          onPick={addIn}
        />
      </>
    ),
  };
}
