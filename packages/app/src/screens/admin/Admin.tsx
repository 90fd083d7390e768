import { type Href, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { InviteButton } from "../../components/admin/InviteButton";
import { ServerBackups } from "../../components/admin/ServerBackups";
import { AllowSharing } from "../../components/household/AllowSharing";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { PickerSheet } from "../../components/kit/PickerSheet";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { useAdminCompanies, useOwnMembers } from "../../state/admin/company";
import { MODULES } from "../../state/modules";
import { chooseCompany, useViewer } from "../../state/session";
import { t } from "../../strings/admin";
import { moduleName } from "../../strings/modules";
import { t as moveIn } from "../../strings/moveIn";
import { formatCount } from "../../ui/format";

const CONTENT = MODULES.filter(({ key }) => ["handbook", "specialised", "directory"].includes(key));

function Menu({ company }: AdminProps): ReactNode {
  const companies = useAdminCompanies();
  const members = useOwnMembers(company.id);
  const { isGroupAdmin } = useViewer(company.id);
  const [switching, setSwitching] = useState(false);

  /** These screens work in the chosen company, which may be one that the user does not administer. */
  function openInCompany(href: Href): void {
    chooseCompany(company.id);
    router.push(href);
  }

  return (
    <Screen
      leading="home"
      guide="admin"
      title={moduleName("admin")}
      subtitle={company.name}
      onTitlePress={companies.length > 1 ? () => setSwitching(true) : undefined}
    >
      <Page>
        <InviteButton />
        <RowGroup title={t("people")}>
          <ListRow
            icon="people-outline"
            title={t("members")}
            value={formatCount(members.length)}
            onPress={() => router.push("/admin/members")}
          />
          <ListRow
            icon="git-network-outline"
            title={t("teams")}
            onPress={() => openInCompany("/admin/teams")}
          />
          <ListRow
            icon="document-outline"
            title={moveIn("importStaff")}
            onPress={() => router.push("/admin/import-staff")}
          />
        </RowGroup>
        <RowGroup title={t("organisation")}>
          <ListRow
            icon="business-outline"
            title={t("companies")}
            onPress={() => router.push("/admin/companies")}
          />
          <ListRow
            icon="pricetags-outline"
            title={t("task-types")}
            onPress={() => openInCompany("/admin/task-types")}
          />
          <ListRow
            icon="grid-outline"
            title={moveIn("importTasks")}
            onPress={() => openInCompany("/admin/import-tasks")}
          />
        </RowGroup>
        <RowGroup title={t("content")}>
          {CONTENT.map(({ key, icon, href }) => (
            <ListRow
              key={key}
              icon={icon}
              title={moduleName(key)}
              onPress={() => openInCompany(href)}
            />
          ))}
          {isGroupAdmin && (
            <ListRow
              icon="help-circle-outline"
              title={t("guides")}
              onPress={() => router.push("/admin/guides")}
            />
          )}
        </RowGroup>
        {isGroupAdmin && <ServerBackups />}
        {isGroupAdmin && <AllowSharing />}
      </Page>
      <PickerSheet
        open={switching}
        onClose={() => setSwitching(false)}
        title={t("company")}
        options={companies.map(({ id, name }) => ({ value: id, label: name }))}
        chosen={[company.id]}
        onPick={chooseCompany}
      />
    </Screen>
  );
}

export const Admin = forAdmins(Menu);
