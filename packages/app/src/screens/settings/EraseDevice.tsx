import type { ReactNode } from "react";
import { ErasingScreen } from "../../components/settings/ErasingScreen";
import { signOutAndErase } from "../../state/session";
import { t } from "../../strings/settings";

export function EraseDevice(): ReactNode {
  return (
    <ErasingScreen
      title={t("eraseDevice")}
      intro={t("eraseIntro")}
      question={{ title: t("eraseTitle"), message: t("eraseMessage"), confirmLabel: t("erase") }}
      erase={signOutAndErase}
    />
  );
}
