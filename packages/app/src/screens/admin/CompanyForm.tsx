import { companyChanges } from "@nhip/shared/api/accounts";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { AdminProps } from "../../components/admin/forAdmins";
import { Restricted } from "../../components/admin/Restricted";
import { timeZoneOptions } from "../../components/admin/timeZones";
import { FormScreen } from "../../components/forms/FormScreen";
import { PickerField } from "../../components/forms/PickerField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { DeleteButton } from "../../components/records/DeleteButton";
import { useAdminCompanies } from "../../state/admin/company";
import { api, syncNow, useViewer } from "../../state/session";
import { t } from "../../strings/admin";
import { t as moveIn } from "../../strings/moveIn";

export function CompanyForm(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isNew = id === "new";
  const company = useAdminCompanies().find((one) => (isNew ? !one.parentGroupId : one.id === id));
  return company ? <Fields company={company} isNew={isNew} /> : <Restricted to="admins" />;
}

/** For a new company, `company` is its parent. */
function Fields({ company, isNew }: AdminProps & { isNew: boolean }): ReactNode {
  const { isGroupAdmin } = useViewer(company.id);
  const form = useRecordForm(companyChanges, {
    name: isNew ? "" : company.name,
    timeZone: company.timeZone,
  });
  return (
    <FormScreen
      title={t(isNew ? "addCompany" : "editCompany")}
      form={form}
      onSave={async (values) => {
        if (isNew) await api().post("/companies", { ...values, parentGroupId: company.id });
        else await api().patch(`/companies/${company.id}`, values);
        await syncNow();
      }}
    >
      <TextField form={form} name="name" label={t("name")} />
      <PickerField
        form={form}
        name="timeZone"
        options={timeZoneOptions(company.timeZone)}
        label={t("timeZone")}
        hint={t("timeZoneHint")}
      />
      {!isNew && company.parentGroupId && isGroupAdmin && (
        <DeleteButton
          name={company.name}
          message={moveIn("deleteCompany")}
          onDelete={() => api().delete(`/companies/${company.id}`).then(syncNow)}
        />
      )}
    </FormScreen>
  );
}
