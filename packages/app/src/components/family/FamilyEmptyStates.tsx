import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "../../strings/family";
import { SharingRow } from "../household/SharingRow";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";

export function NoMembers(): ReactNode {
  return (
    <Page>
      <EmptyState
        icon="people-outline"
        title={t("noMembers")}
        hint={t("noMembersHint")}
        action={{ label: t("addMember"), onPress: () => router.push("/family/member/edit") }}
      />
      <SharingRow />
    </Page>
  );
}

export function NoClasses(): ReactNode {
  return (
    <Page>
      <EmptyState
        icon="grid-outline"
        title={t("noClasses")}
        hint={t("noClassesHint")}
        action={{ label: t("fillTimetable"), onPress: () => router.push("/family/periods") }}
      />
    </Page>
  );
}
