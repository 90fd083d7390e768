import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { Card } from "../../components/kit/Card";
import { Column } from "../../components/kit/Layout";
import { Page } from "../../components/kit/Page";
import { Screen } from "../../components/shell/Screen";
import { browserStorage } from "../../services/browserStorage";
import { askBrowserAgain } from "../../state/backup/safety";
import { t } from "../../strings/backup";

/** What to do about a browser that will not promise to keep its storage. */
export function KeepSafe(): ReactNode {
  const [showsSteps, setShowsSteps] = useState(false);

  async function install(): Promise<void> {
    if (await browserStorage?.install()) await askBrowserAgain();
    else setShowsSteps(true);
  }

  return (
    <Screen title={t("keepSafe")} guide="backup" compact>
      <Page>
        <AppText tone="muted">{t("keepSafeIntro")}</AppText>
        <Card>
          <Column gap={8}>
            <AppText variant="strong">{t("backUpStep")}</AppText>
            <AppText tone="muted">{t("backUpStepHint")}</AppText>
            <Button
              icon="archive-outline"
              label={t("backUp")}
              onPress={() => router.push("/settings/backup")}
            />
          </Column>
        </Card>
        <Card>
          <Column gap={8}>
            <AppText variant="strong">{t("installStep")}</AppText>
            <AppText tone="muted">{t("installStepHint")}</AppText>
            <Button look="soft" icon="download-outline" label={t("install")} onPress={install} />
            {showsSteps && <Banner tone="accent" text={t("installByHand")} />}
          </Column>
        </Card>
      </Page>
    </Screen>
  );
}
