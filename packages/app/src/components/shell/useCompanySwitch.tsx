import { type ReactNode, useState } from "react";
import { chooseCompany, useCompanies, useCompany } from "../../state/session";
import { t } from "../../strings/companySwitch";
import { PickerSheet } from "../kit/PickerSheet";
import type { LargeTitleProps } from "./LargeTitle";

export interface CompanySwitch {
  /** Spread these on the screen, and render `sheet` inside it. */
  titleProps: Omit<LargeTitleProps, "title">;
  sheet: ReactNode;
}

/** Shows the chosen company under a title, which switches company when there are several. */
export function useCompanySwitch(): CompanySwitch {
  const companies = useCompanies();
  const company = useCompany();
  const [open, setOpen] = useState(false);
  return {
    titleProps: {
      subtitle: company?.name,
      onTitlePress: companies.length > 1 ? () => setOpen(true) : undefined,
    },
    sheet: (
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t("switchCompany")}
        options={companies.map(({ id, name }) => ({ value: id, label: name }))}
        chosen={company ? [company.id] : []}
        onPick={chooseCompany}
      />
    ),
  };
}
