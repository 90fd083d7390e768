import type { LinkReply, Member } from "@nhip/shared/api/accounts";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import type { AdminProps } from "../../components/admin/forAdmins";
import { LinkCard } from "../../components/admin/LinkCard";
import { RemoveMember } from "../../components/admin/RemoveMember";
import { Restricted } from "../../components/admin/Restricted";
import { type Rank, rankText, RoleChoice } from "../../components/admin/RoleChoice";
import { SignOutEverywhere } from "../../components/admin/SignOutEverywhere";
import { ListRow } from "../../components/kit/ListRow";
import { PickerSheet } from "../../components/kit/PickerSheet";
import { RowGroup } from "../../components/kit/RowGroup";
import { Sheet } from "../../components/kit/Sheet";
import { DetailScreen } from "../../components/records/DetailScreen";
import { MissingRecord } from "../../components/records/MissingRecord";
import { showToast } from "../../services/toast";
import { useAdminCompanies } from "../../state/admin/company";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { confirm } from "../../state/confirm";
import { memberRecords, useFoundRecord } from "../../state/records";
import { api, syncNow, useUser } from "../../state/session";
import { t } from "../../strings/admin";

export function MemberDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: member, ...loading } = useFoundRecord(memberRecords, id);
  const company = useAdminCompanies().find((one) => one.id === member?.companyId);
  if (!member) return <MissingRecord {...loading} />;
  return company ? (
    <MemberSettings member={member} company={company} />
  ) : (
    <Restricted to="admins" />
  );
}

function MemberSettings({ member, company }: AdminProps & { member: Member }): ReactNode {
  const { name } = member;
  const isMe = useUser().id === member.userId;
  const teams = [{ value: null, label: t("noTeam") }, ...useTeamOptions(company.id)];
  const [pickingTeam, setPickingTeam] = useState(false);
  const [resetLink, setResetLink] = useState<LinkReply>();

  async function change(changes: Partial<Member>): Promise<void> {
    // A team that was just added must reach the server first.
    await syncNow();
    await api().patch(`/members/${member.id}`, changes);
    await syncNow();
  }

  async function changeRole(rank: Rank): Promise<void> {
    const question = {
      title: t("demoteSelfTitle"),
      message: t("demoteSelfMessage"),
      confirmLabel: t("demoteSelf"),
    };
    if (isMe && member.role === "admin" && !(await confirm(question))) return;
    await change(rank);
    showToast(t("roleSaved", { name, role: rankText(rank) }));
  }

  return (
    <DetailScreen title={name} subtitle={company.name} guide="admin">
      <RoleChoice value={member} onChange={changeRole} />
      <RowGroup>
        <ListRow
          icon="git-network-outline"
          title={t("team")}
          value={teams.find(({ value }) => value === member.teamId)?.label}
          onPress={() => setPickingTeam(true)}
        />
        <ListRow
          icon="key-outline"
          title={t("resetLink")}
          subtitle={t("resetHint")}
          onPress={() =>
            api().post<LinkReply>(`/members/${member.id}/reset-link`).then(setResetLink)
          }
        />
        {!isMe && <SignOutEverywhere member={member} />}
      </RowGroup>
      <RemoveMember member={member} company={company} />
      <PickerSheet
        open={pickingTeam}
        onClose={() => setPickingTeam(false)}
        title={t("team")}
        options={teams}
        chosen={[member.teamId]}
        onPick={(teamId) => change({ teamId })}
      />
      {resetLink && (
        <Sheet open title={t("resetLink")} onClose={() => setResetLink(undefined)}>
          <LinkCard link={resetLink} message={t("resetMessage", { name, url: resetLink.url })} />
        </Sheet>
      )}
    </DetailScreen>
  );
}
