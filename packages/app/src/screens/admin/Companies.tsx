import { router } from "expo-router";
import type { ReactNode } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { Button } from "../../components/kit/Button";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { useAdminCompanies } from "../../state/admin/company";
import { useViewer } from "../../state/session";
import { t } from "../../strings/admin";

function CompanyList({ company }: AdminProps): ReactNode {
  const companies = useAdminCompanies();
  const { isGroupAdmin } = useViewer(company.id);
  return (
    <Screen compact guide="admin" title={t("companies")}>
      <Page>
        <RowGroup footer={t("companiesFooter")}>
          {companies.map(({ id, name, timeZone, parentGroupId }) => (
            <ListRow
              key={id}
              icon="business-outline"
              title={name}
              subtitle={
                !parentGroupId && companies.length > 1
                  ? `${t("parentCompany")} · ${timeZone}`
                  : timeZone
              }
              onPress={() => router.push(`/admin/companies/${id}`)}
            />
          ))}
        </RowGroup>
        {isGroupAdmin && (
          <Button
            look="soft"
            icon="add"
            label={t("addCompany")}
            onPress={() => router.push("/admin/companies/new")}
          />
        )}
      </Page>
    </Screen>
  );
}

export const Companies = forAdmins(CompanyList);
