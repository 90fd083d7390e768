import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { DisplayGroup } from "../../components/settings/DisplayGroup";
import { MyAvatar } from "../../components/settings/MyAvatar";
import { NotificationsRow } from "../../components/settings/NotificationsRow";
import { PersonalDataGroup } from "../../components/settings/PersonalDataGroup";
import { Screen } from "../../components/shell/Screen";
import { confirm } from "../../state/confirm";
import { signOut, useUser } from "../../state/session";
import { useWaitingCount } from "../../state/sync";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/settings";
import { t as signIns } from "../../strings/signIns";
import { t as sync } from "../../strings/sync";

async function askAndSignOut(): Promise<void> {
  const question = { title: t("signOutTitle"), message: t("signOutMessage") };
  const alternative = { label: t("sharedDevice"), onPress: () => router.push("/settings/erase") };
  if (await confirm({ ...question, alternative, confirmLabel: t("signOut") })) await signOut();
}

export function Settings(): ReactNode {
  const user = useUser();
  const waiting = useWaitingCount();
  return (
    <Screen title={moduleName("settings")} leading="home" guide="settings">
      <Page>
        <RowGroup>
          <ListRow
            leading={<MyAvatar size={52} />}
            title={user.name}
            subtitle={t("profile")}
            onPress={() => router.push("/settings/profile")}
          />
        </RowGroup>
        <DisplayGroup />
        <RowGroup title={t("app")}>
          <ListRow
            icon="grid-outline"
            title={t("menu")}
            onPress={() => router.push("/settings/menu")}
          />
          <ListRow
            icon="sparkles-outline"
            title={t("aiSettings")}
            onPress={() => router.push("/assistants?page=settings")}
          />
          <NotificationsRow />
          <ListRow
            icon="sync-outline"
            title={sync("title")}
            subtitle={waiting > 0 ? sync("waiting", { count: waiting }) : null}
            onPress={() => router.push("/sync")}
          />
        </RowGroup>
        <PersonalDataGroup />
        <RowGroup title={t("account")}>
          <ListRow
            icon="key-outline"
            title={t("changePassword")}
            onPress={() => router.push("/settings/password")}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={signIns("title")}
            onPress={() => router.push("/settings/sign-ins")}
          />
          <ListRow icon="log-out-outline" title={t("signOut")} onPress={askAndSignOut} />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t("deleteAccount")}
            onPress={() => router.push("/settings/delete-account")}
          />
        </RowGroup>
      </Page>
    </Screen>
  );
}
