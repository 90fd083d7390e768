import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { applyUpdate, hasUpdate$ } from "../../state/update";
import { t } from "../../strings/home";
import { Banner } from "../kit/Banner";

/** Only on Home, where no form is open: the update loads the page again. */
export function UpdateBanner(): ReactNode {
  if (!useValue(hasUpdate$)) return null;
  return <Banner tone="accent" icon="refresh-outline" text={t("update")} onPress={applyUpdate} />;
}
