import type { ReactNode } from "react";
import { useCompanies } from "../../state/session";
import { t } from "../../strings/home";
import { Banner } from "../kit/Banner";

/** Tells a removed member why the company's modules are gone. */
export function NoCompanyBanner(): ReactNode {
  return useCompanies().length === 0 ? <Banner tone="accent" text={t("noCompany")} /> : null;
}
