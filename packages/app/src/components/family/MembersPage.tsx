import { sharedBreaks } from "@nhip/shared/family/breaks";
import type { Family } from "@nhip/shared/family/memberDay";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "../../strings/family";
import { joinFacts } from "../../ui/joinFacts";
import { SharingRow } from "../household/SharingRow";
import { ListRow } from "../kit/ListRow";
import { Page } from "../kit/Page";
import { RowGroup } from "../kit/RowGroup";
import { MemberRow } from "./MemberRow";
import { MyRoleRow } from "./myDay/MyRoleRow";
import { formatTerm } from "./wording";

export function MembersPage({ family }: { family: Family }): ReactNode {
  const { members } = family;
  const namesOf = (ids: string[]): string =>
    members.flatMap(({ id, name }) => (ids.includes(id) ? [name] : [])).join(", ");
  return (
    <Page>
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => router.push(`/family/member/${member.id}`)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t("addMember")}
          onPress={() => router.push("/family/member/edit")}
        />
      </RowGroup>
      <MyRoleRow family={family} />
      <SharingRow />
      <RowGroup title={t("breaks")}>
        {sharedBreaks(members).map(({ id, name, from, to, memberIds }) => (
          <ListRow
            key={id}
            icon="sunny-outline"
            title={name}
            subtitle={joinFacts(formatTerm({ termStart: from, termEnd: to }), namesOf(memberIds))}
            onPress={() => router.push(`/family/break?id=${id}`)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t("addBreak")}
          onPress={() => router.push("/family/break")}
        />
      </RowGroup>
    </Page>
  );
}
