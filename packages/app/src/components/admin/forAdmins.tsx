import type { Company } from "@nhip/shared/api/accounts";
import type { ComponentType, ReactNode } from "react";
import { useAdminCompany } from "../../state/admin/company";
import { Restricted } from "./Restricted";

export interface AdminProps {
  company: Company;
}

/** Makes a screen that is given the company being administered, and is closed to anyone else. */
export function forAdmins(Content: ComponentType<AdminProps>): () => ReactNode {
  return function AdminScreen() {
    const company = useAdminCompany();
    return company ? <Content company={company} /> : <Restricted to="admins" />;
  };
}
