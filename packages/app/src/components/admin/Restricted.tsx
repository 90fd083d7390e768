import type { ReactNode } from "react";
import { t } from "../../strings/admin";
import { EmptyState } from "../kit/EmptyState";
import { Page } from "../kit/Page";
import { Screen } from "../shell/Screen";

/** What someone without the role sees after following a link. */
export function Restricted({ to }: { to: "admins" | "managers" }): ReactNode {
  return (
    <Screen>
      <Page>
        <EmptyState icon="lock-closed-outline" title={t(`${to}Only`)} hint={t("askAdmin")} />
      </Page>
    </Screen>
  );
}
