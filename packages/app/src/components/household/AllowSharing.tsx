import type { ReactNode } from "react";
import { api, refreshMe, useMe } from "../../state/session";
import { t } from "../../strings/household";
import { RowGroup } from "../kit/RowGroup";
import { SwitchRow } from "../kit/SwitchRow";
import { QUOTA } from "./quota";

async function allow(allowed: boolean): Promise<void> {
  await api().put("/household-settings", { allowed });
  await refreshMe();
}

export function AllowSharing(): ReactNode {
  const { householdsOff } = useMe();
  return (
    <RowGroup footer={t("allowHint", QUOTA)}>
      <SwitchRow title={t("allow")} value={!householdsOff} onChange={allow} />
    </RowGroup>
  );
}
