import type { PhoneApps } from "@nhip/shared/api/phoneApps";
import { appLink, type CodeLink } from "@nhip/sync/api/address";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { openLink } from "../../services/links";
import { phoneAppsOf } from "../../state/entrance";
import { t } from "../../strings/account";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Column } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { useAnswer } from "./useAnswer";

/** Comes before the form: a link works once, and joining in the browser would use it up. */
export function OpenInApp({
  link,
  href = appLink(link),
  system,
}: {
  link: CodeLink;
  href?: string;
  system: keyof PhoneApps;
}): ReactNode {
  const apps = useAnswer(() => phoneAppsOf(link.server)).value;
  const appUrl = apps?.[system];
  return (
    <>
      <Card>
        <Column gap={8}>
          <Button
            icon="phone-portrait-outline"
            label={t("openInApp")}
            onPress={() => Linking.openURL(href)}
          />
          {appUrl ? (
            <Button
              look="soft"
              icon="download-outline"
              label={t("getApp")}
              onPress={() => openLink(appUrl)}
            />
          ) : null}
          <AppText variant="small" tone="muted" center>
            {apps && t(appUrl ? "getAppHint" : "askForApp")}
          </AppText>
        </Column>
      </Card>
      <SectionLabel>{t("stayInBrowser")}</SectionLabel>
    </>
  );
}
