import type { LinkReply } from "@nhip/shared/api/accounts";
import { invitationForm } from "@nhip/shared/api/invitationForm";
import type { ManagerScope } from "@nhip/shared/records/viewer";
import { type ReactNode, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { LinkCard } from "../../components/admin/LinkCard";
import { RoleChoice } from "../../components/admin/RoleChoice";
import { FormScreen } from "../../components/forms/FormScreen";
import { PickerField } from "../../components/forms/PickerField";
import { SwitchField } from "../../components/forms/SwitchField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Button } from "../../components/kit/Button";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { useAdminCompanies } from "../../state/admin/company";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { api, syncNow } from "../../state/session";
import { t } from "../../strings/admin";
import { t as moveIn } from "../../strings/moveIn";

interface Invited {
  name: string;
  companyId: string;
  link: LinkReply;
}

function InviteForm({
  company,
  onInvited,
}: AdminProps & { onInvited: (invited: Invited) => void }): ReactNode {
  const form = useRecordForm(invitationForm, {
    companyId: company.id,
    name: "",
    login: "",
    role: "staff",
    scope: "company",
    teamId: null,
    inDirectory: true,
  });
  const { field: role } = useController({ control: form.control, name: "role" });
  const { field: scope } = useController({ control: form.control, name: "scope" });
  const chosenTeamId = useWatch({ control: form.control, name: "teamId" });
  const companies = useAdminCompanies().map(({ id, name }) => ({ value: id, label: name }));
  const teams = useTeamOptions(useWatch({ control: form.control, name: "companyId" }));
  return (
    <FormScreen
      title={t("invite")}
      subtitle={companies.length > 1 ? undefined : company.name}
      form={form}
      saveLabel={t("createLink")}
      onSave={async (values) => {
        // A team chosen before the company was changed no longer shows.
        const teamId = teams.find(({ value }) => value === values.teamId)?.value ?? null;
        // A team that was just added must reach the server first.
        if (teamId) await syncNow();
        const link = await api().post<LinkReply>("/invitations", {
          ...values,
          teamId,
        });
        await syncNow();
        onInvited({ name: values.name, companyId: values.companyId, link });
      }}
      afterSave={() => {}}
    >
      <TextField form={form} name="name" label={t("fullName")} autoCapitalize="words" />
      <TextField form={form} name="login" kind="email" label={t("login")} hint={t("loginHint")} />
      {companies.length > 1 && (
        <PickerField form={form} name="companyId" label={t("company")} options={companies} />
      )}
      <RoleChoice
        value={{ role: role.value, scope: scope.value as ManagerScope, teamId: chosenTeamId }}
        onChange={(rank) => {
          role.onChange(rank.role);
          scope.onChange(rank.scope);
        }}
      />
      {teams.length > 0 && (
        <PickerField
          form={form}
          name="teamId"
          label={t("team")}
          options={[{ value: null, label: t("noTeam") }, ...teams]}
        />
      )}
      <SwitchField
        form={form}
        name="inDirectory"
        label={moveIn("inDirectory")}
        hint={moveIn("inDirectoryHint")}
      />
    </FormScreen>
  );
}

function InviteSteps(chosen: AdminProps): ReactNode {
  const [invited, setInvited] = useState<Invited>();
  const [lastCompanyId, setLastCompanyId] = useState<string>();
  const company = useAdminCompanies().find(({ id }) => id === lastCompanyId) ?? chosen.company;

  function show(next: Invited): void {
    setInvited(next);
    setLastCompanyId(next.companyId);
  }

  if (!invited) return <InviteForm company={company} onInvited={show} />;
  const { name, link } = invited;
  return (
    <Screen compact leading="close" title={t("inviteReady")} subtitle={name}>
      <Page>
        <LinkCard
          link={link}
          message={t("inviteMessage", { name, company: company.name, url: link.url })}
        />
        <Button look="quiet" label={t("inviteAnother")} onPress={() => setInvited(undefined)} />
      </Page>
    </Screen>
  );
}

export const Invite = forAdmins(InviteSteps);
