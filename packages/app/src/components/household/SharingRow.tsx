import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSharingState } from "../../state/household/sharing";
import { useMe } from "../../state/session";
import { t } from "../../strings/household";
import { t as news } from "../../strings/householdNews";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

export function SharingRow(): ReactNode {
  const state = useSharingState();
  const { householdsOff } = useMe();
  if (state === "loading" || (state === "off" && householdsOff)) return null;
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        title={t("title")}
        subtitle={state === "off" ? t("isOff") : state === "on" ? t("isOn") : news(state)}
        onPress={() => router.push("/family/household")}
      />
    </RowGroup>
  );
}
