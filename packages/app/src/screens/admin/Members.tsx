import type { Member } from "@nhip/shared/api/accounts";
import { createSearch } from "@nhip/shared/search";
import { phoneSpellings } from "@nhip/shared/spellings";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { InviteButton } from "../../components/admin/InviteButton";
import { rankText } from "../../components/admin/RoleChoice";
import { Avatar } from "../../components/kit/Avatar";
import { Badge } from "../../components/kit/Badge";
import { Button } from "../../components/kit/Button";
import { Column } from "../../components/kit/Layout";
import { SearchBox } from "../../components/kit/SearchBox";
import { RecordCard } from "../../components/records/RecordCard";
import { RecordList } from "../../components/records/RecordList";
import { Screen } from "../../components/shell/Screen";
import { useOwnMembers } from "../../state/admin/company";
import { useLogins } from "../../state/admin/logins";
import { companyRecords, memberRecords, useRecord, useRecords } from "../../state/records";
import { serverUrl, useUser } from "../../state/session";
import { t } from "../../strings/admin";
import { t as moveIn } from "../../strings/moveIn";

type Listed = Member & { login: string };

const search = createSearch(({ name, login }: Listed) => [name, ...phoneSpellings(login)]);

function MemberCard({ member }: { member: Listed }): ReactNode {
  const team = useRecord(companyRecords("teams"), member.teamId);
  const isMe = useUser().id === member.userId;
  return (
    <RecordCard
      title={member.name}
      facts={[!member.joined && moveIn("notJoined"), rankText(member), team?.name, member.login]}
      leading={<Avatar name={member.name} uri={member.avatarUrl && serverUrl(member.avatarUrl)} />}
      trailing={isMe && <Badge label={t("you")} tone="accent" />}
      onPress={() => router.push(`/admin/members/${member.id}`)}
    />
  );
}

function MemberList({ company }: AdminProps): ReactNode {
  const [query, setQuery] = useState("");
  const source = useRecords(memberRecords);
  const loginOf = useLogins(company.id);
  const members = useOwnMembers(company.id).map((member) => ({
    ...member,
    login: loginOf(member),
  }));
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
            <Column>
              <InviteButton />
              {members.some(({ joined }) => !joined) && (
                <Button
                  look="soft"
                  icon="qr-code-outline"
                  label={moveIn("handOut")}
                  onPress={() => router.push("/admin/links")}
                />
              )}
            </Column>
          )
        }
        empty={{ icon: "people-outline", title: t("noMembers") }}
      />
    </Screen>
  );
}

export const Members = forAdmins(MemberList);
