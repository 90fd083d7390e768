import type { ListedSignIn } from "@nhip/shared/api/signIns";
import type { Page as Listed } from "@nhip/shared/api/sync";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { IconButton } from "../../components/kit/IconButton";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Screen } from "../../components/shell/Screen";
import { useServerData } from "../../hooks/useServerData";
import { showToast } from "../../services/toast";
import { useToday } from "../../state/clock";
import { confirm } from "../../state/confirm";
import { api, ApiError } from "../../state/session";
import { t as settings } from "../../strings/settings";
import { t } from "../../strings/signIns";
import { formatInstant } from "../../ui/format";

export function SignIns(): ReactNode {
  const today = useToday();
  const { data, error, reload } = useServerData<Listed<ListedSignIn>>("/sign-ins");

  async function askAndEnd(id: string, device: string): Promise<void> {
    const question = { title: t("endTitle", { device }), message: t("endMessage") };
    if (!(await confirm({ ...question, confirmLabel: settings("signOut"), destructive: true })))
      return;
    await api()
      .delete(`/sign-ins/${id}`)
      .catch((failure: unknown) => {
        if (!(failure instanceof ApiError && failure.code === "not_found")) throw failure;
      });
    reload();
    showToast(t("ended", { device }));
  }

  return (
    <Screen title={t("title")} guide="settings" compact>
      <Page>
        {error && <Banner icon="cloud-offline-outline" text={error.message} onPress={reload} />}
        {!data && !error && <ActivityIndicator aria-label={t("title")} />}
        <RowGroup footer={t("hint")}>
          {data?.items.map(({ id, current, lastUsedAt, device: named }) => {
            const device = named ?? t("unknownDevice");
            return (
              <ListRow
                key={id}
                icon={
                  /iPhone|Android|iPad/.test(device) ? "phone-portrait-outline" : "laptop-outline"
                }
                title={device}
                subtitle={
                  current
                    ? t("thisDevice")
                    : t("lastUsed", { time: formatInstant(lastUsedAt, today) })
                }
                trailing={
                  !current && (
                    <IconButton
                      icon="log-out-outline"
                      tone="danger"
                      label={t("end", { device })}
                      onPress={() => askAndEnd(id, device)}
                    />
                  )
                }
              />
            );
          })}
        </RowGroup>
        {data && (
          <Button
            look="soft"
            icon="key-outline"
            label={settings("changePassword")}
            onPress={() => router.push("/settings/password")}
          />
        )}
      </Page>
    </Screen>
  );
}
