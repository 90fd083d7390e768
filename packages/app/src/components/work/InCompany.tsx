import type { ReactNode } from "react";
import { useCompany } from "../../state/session";
import { t } from "../../strings/workPages";
import { EmptyState } from "../kit/EmptyState";
import { Screen } from "../shell/Screen";

/** Draws a screen for the chosen company, or says that the user has none. */
export function InCompany({ children }: { children: (companyId: string) => ReactNode }): ReactNode {
  const company = useCompany();
  if (company) return children(company.id);
  return (
    <Screen leading="home">
      <EmptyState icon="business-outline" title={t("noCompany")} hint={t("noCompanyHint")} />
    </Screen>
  );
}
