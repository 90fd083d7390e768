import type { Member } from "@nhip/shared/api/accounts";
import { createSearch } from "@nhip/shared/search";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { InviteButton } from "../../components/admin/InviteCard";
import { PendingInvitations } from "../../components/admin/PendingInvitations";
import { rankText } from "../../components/admin/RoleChoice";
import { Avatar } from "../../components/kit/Avatar";
import { Badge } from "../../components/kit/Badge";
import { Column } from "../../components/kit/Layout";
import { SearchBox } from "../../components/kit/SearchBox";
import { RecordCard } from "../../components/records/RecordCard";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { useOwnMembers } from "../../state/admin/company";
import { companyRecords, memberRecords, useRecord, useRecords } from "../../state/records";
import { serverUrl, useUser } from "../../state/session";
import { t } from "../../strings/admin";

const search = createSearch((member: Member) => [member.name]);

function MemberCard({ member }: { member: Member }): ReactNode {
  const team = useRecord(companyRecords("teams"), member.teamId);
  const isMe = useUser().id === member.userId;
  return (
    <RecordCard
      title={member.name}
      facts={[rankText(member), team?.name]}
      leading={<Avatar name={member.name} uri={member.avatarUrl && serverUrl(member.avatarUrl)} />}
      trailing={isMe && <Badge label={t("you")} tone="accent" />}
      onPress={() => router.push(`/admin/members/${member.id}`)}
    />
  );
}

function MemberList({ company }: AdminProps): ReactNode {
  const [query, setQuery] = useState("");
  const source = useRecords(memberRecords);
  const members = useOwnMembers(company.id);
  return (
    <Screen
      compact
      guide="admin"
      title={t("members")}
      subtitle={company.name}
      header={<SearchBox onSearch={setQuery} />}
    >
      <RecordList
        source={source}
        items={search(members, query)}
        filtered={query !== ""}
        renderRow={(member) => <MemberCard member={member} />}
        header={
          query ? undefined : (
            <Column gap={16}>
              <InviteButton />
              <PendingInvitations companyId={company.id} />
            </Column>
          )
        }
        empty={{ icon: "people-outline", title: t("noMembers"), hint: t("aloneHint") }}
      />
    </Screen>
  );
}

export const Members = forAdmins(MemberList);
