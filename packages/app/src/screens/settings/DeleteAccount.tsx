import type { ReactNode } from "react";
import { ErasingScreen } from "../../components/settings/ErasingScreen";
import { deleteAccount } from "../../state/session";
import { common } from "../../strings/common";
import { t } from "../../strings/settings";

export function DeleteAccount(): ReactNode {
  return (
    <ErasingScreen
      title={t("deleteAccount")}
      intro={t("deleteIntro")}
      question={{
        title: t("deleteTitle"),
        message: t("deleteMessage"),
        confirmLabel: common("delete"),
      }}
      erase={deleteAccount}
    />
  );
}
