import type { Member } from "@nhip/shared/api/accounts";
import type { ReactNode } from "react";
import { showToast } from "../../services/toast";
import { confirm } from "../../state/confirm";
import { api } from "../../state/session";
import { t as settings } from "../../strings/settings";
import { t } from "../../strings/signIns";
import { ListRow } from "../kit/ListRow";

export function SignOutEverywhere({ member: { id, name } }: { member: Member }): ReactNode {
  async function askAndSignOut(): Promise<void> {
    const question = { title: t("everywhereTitle", { name }), message: t("everywhereMessage") };
    if (!(await confirm({ ...question, confirmLabel: settings("signOut"), destructive: true })))
      return;
    await api().delete(`/members/${id}/sign-ins`);
    showToast(t("endedEverywhere", { name }));
  }
  return (
    <ListRow
      icon="log-out-outline"
      title={t("everywhere")}
      subtitle={t("everywhereHint")}
      onPress={askAndSignOut}
    />
  );
}
