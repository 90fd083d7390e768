import type { Family } from "@nhip/shared/family/memberDay";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "../../strings/family";
import { Page } from "../kit/Page";
import { RowGroup } from "../kit/RowGroup";
import { Screen } from "../shell/Screen";
import { NoMembers } from "./FamilyEmptyStates";
import { MemberRow } from "./MemberRow";

export function WhoseTimetable({ members }: Pick<Family, "members">): ReactNode {
  return (
    <Screen title={t("whose")} leading="cancel">
      {members.length === 0 ? (
        <NoMembers />
      ) : (
        <Page>
          <RowGroup>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => router.setParams({ memberId: member.id })}
              />
            ))}
          </RowGroup>
        </Page>
      )}
    </Screen>
  );
}
