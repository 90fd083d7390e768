import type { LinkReply } from "@nhip/shared/api/accounts";
import { invitationForm } from "@nhip/shared/api/invitationForm";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { LinkCard } from "../../components/admin/LinkCard";
import { RoleChoice } from "../../components/admin/RoleChoice";
import { FormScreen } from "../../components/forms/FormScreen";
import { PickerField } from "../../components/forms/PickerField";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Button } from "../../components/kit/Button";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { api, syncNow } from "../../state/session";
import { t } from "../../strings/admin";

interface Invited {
  name: string;
  link: LinkReply;
}

function InviteForm({
  company,
  onInvited,
}: AdminProps & { onInvited: (invited: Invited) => void }): ReactNode {
  const form = useRecordForm(invitationForm, { name: "", login: "", role: "staff", teamId: null });
  const { field: role } = useController({ control: form.control, name: "role" });
  const teams = useTeamOptions(company.id);
  return (
    <FormScreen
      title={t("invite")}
      subtitle={company.name}
      form={form}
      saveLabel={t("createLink")}
      onSave={async (values) => {
        // A team that was just added must reach the server first.
        if (values.teamId) await syncNow();
        const link = await api().post<LinkReply>("/invitations", {
          ...values,
          companyId: company.id,
        });
        onInvited({ name: values.name, link });
      }}
      afterSave={() => {}}
    >
      <TextField form={form} name="name" label={t("fullName")} autoCapitalize="words" />
      <TextField form={form} name="login" kind="email" label={t("login")} hint={t("loginHint")} />
      <RoleChoice value={role.value} onChange={role.onChange} />
      {teams.length > 0 && (
        <PickerField
          form={form}
          name="teamId"
          label={t("team")}
          options={[{ value: null, label: t("noTeam") }, ...teams]}
        />
      )}
    </FormScreen>
  );
}

function InviteSteps({ company }: AdminProps): ReactNode {
  const [invited, setInvited] = useState<Invited>();
  if (!invited) return <InviteForm company={company} onInvited={setInvited} />;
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
