import type { LinkReply, Member } from "@nhip/shared/api/accounts";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import type { AdminProps } from "../../components/admin/forAdmins";
import { InvitationLink } from "../../components/admin/InvitationLink";
import { LinkCard } from "../../components/admin/LinkCard";
import { RemoveMember } from "../../components/admin/RemoveMember";
import { Restricted } from "../../components/admin/Restricted";
import { type Rank, rankText, RoleChoice } from "../../components/admin/RoleChoice";
import { SignOutEverywhere } from "../../components/admin/SignOutEverywhere";
import { AppText } from "../../components/kit/AppText";
import { ListRow } from "../../components/kit/ListRow";
import { PickerSheet } from "../../components/kit/PickerSheet";
import { RowGroup } from "../../components/kit/RowGroup";
import { Sheet } from "../../components/kit/Sheet";
import { DetailScreen } from "../../components/records/DetailScreen";
import { MissingRecord } from "../../components/records/MissingRecord";
import { showToast } from "../../services/toast";
import { useAdminCompanies } from "../../state/admin/company";
import { useLogins } from "../../state/admin/logins";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { confirm } from "../../state/confirm";
import { memberRecords, useFoundRecord } from "../../state/records";
import { api, syncNow, useUser } from "../../state/session";
import { t } from "../../strings/admin";
import { t as moveIn } from "../../strings/moveIn";
import { joinFacts } from "../../ui/joinFacts";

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
  const login = useLogins(company.id)(member);
  const [isInviting, setIsInviting] = useState(false);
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
    const promotion = {
      title: moveIn("makeAdminTitle", { name }),
      message: moveIn("makeAdminMessage"),
      confirmLabel: moveIn("makeAdmin"),
    };
    if (rank.role === "admin" && !(await confirm(promotion))) return;
    await change(rank);
    showToast(t("roleSaved", { name, role: rankText(rank) }));
  }

  return (
    <DetailScreen title={name} subtitle={company.name} guide="admin">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={login || name}
          subtitle={member.joined ? null : moveIn("notJoined")}
        />
        {!member.joined && (
          <ListRow
            icon="qr-code-outline"
            title={moveIn("invitationLink")}
            onPress={() => setIsInviting(true)}
          />
        )}
      </RowGroup>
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
          subtitle={member.joined ? t("resetHint") : moveIn("rehireHint")}
          onPress={() =>
            api().post<LinkReply>(`/members/${member.id}/reset-link`).then(setResetLink)
          }
        />
        {!isMe && member.joined && <SignOutEverywhere member={member} />}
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
      <Sheet
        open={isInviting}
        title={moveIn("invitationLink")}
        onClose={() => setIsInviting(false)}
      >
        <InvitationLink member={member} company={company} />
      </Sheet>
      {resetLink && (
        <Sheet open title={t("resetLink")} onClose={() => setResetLink(undefined)}>
          <AppText tone="muted">{joinFacts(name, login)}</AppText>
          <LinkCard link={resetLink} message={t("resetMessage", { name, url: resetLink.url })} />
        </Sheet>
      )}
    </DetailScreen>
  );
}
