import { useValue } from "@legendapp/state/react";
import { readServerAddress } from "@nhip/sync/api/address";
import { appLinkTo, type HouseholdLink, readSecrets } from "@nhip/sync/household/link";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { EntranceScreen } from "../../components/account/EntranceScreen";
import { leaveEntrance } from "../../components/account/leaveEntrance";
import { OpenInApp } from "../../components/account/OpenInApp";
import { PasteLink } from "../../components/account/PasteLink";
import { useAnswer } from "../../components/account/useAnswer";
import { NewAccountForm, OldAccountForm } from "../../components/household/JoinForms";
import { WhatIsShared } from "../../components/household/WhatIsShared";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { Card } from "../../components/kit/Card";
import { Segmented } from "../../components/kit/Segmented";
import { Skeleton } from "../../components/kit/Skeleton";
import { phoneBrowser } from "../../services/phoneBrowser";
import { ownServer } from "../../services/serverAddress";
import { showError, showToast } from "../../services/toast";
import { inviterOf } from "../../state/household/joining";
import { household } from "../../state/household/sharing";
import { ApiError, session$ } from "../../state/session";
import { t as account } from "../../strings/account";
import { common } from "../../strings/common";
import { t } from "../../strings/household";

/** A link into a household, or for another device of someone in it. */
export function Join(): ReactNode {
  const params = useLocalSearchParams<{ server?: string; secrets?: string; "#"?: string }>();
  const server = ownServer ?? readServerAddress(String(params.server ?? ""));
  const written = params["#"] ?? params.secrets ?? "";
  const secrets = readSecrets(written);
  if (!server || !secrets) return <PasteLink />;
  return <OpenedLink key={server + written} link={{ server, ...secrets }} />;
}

async function join(link: HouseholdLink): Promise<void> {
  await (await household()).join(link);
  showToast(t("joined"));
  leaveEntrance();
}

function OpenedLink({ link }: { link: HouseholdLink }): ReactNode {
  const { value: inviter, error, retry } = useAnswer(() => inviterOf(link));
  const me = useValue(session$.me);
  const isOnItsServer = useValue(session$.address) === link.server;
  const [isNew, setIsNew] = useState(true);
  // A used link still serves whoever used it, on their next device.
  const isUsed = error instanceof ApiError && error.code === "invalid_code";
  const leave = <Button look="quiet" label={common("cancel")} onPress={leaveEntrance} />;

  if (error && !isUsed) {
    return (
      <EntranceScreen leading="none" title={account("linkFailed")} hint={error.message}>
        <Button label={common("retry")} onPress={retry} />
        {leave}
      </EntranceScreen>
    );
  }
  if (inviter === undefined && !isUsed) {
    return (
      <EntranceScreen leading="none" title={t("title")}>
        <Skeleton cards={2} />
      </EntranceScreen>
    );
  }

  // The form has gone by the time that joining can fail.
  const forms = { link, onSignedIn: () => join(link).catch(showError) };
  return (
    <EntranceScreen
      leading="none"
      guide="family-sharing"
      title={inviter ? t("joinTitle", { name: inviter }) : t("linkTitle")}
      hint={t(isUsed ? "usedHint" : "joinHint")}
    >
      {!ownServer && (
        <Banner
          tone="muted"
          icon="server-outline"
          text={account("onServer", { address: link.server })}
        />
      )}
      {phoneBrowser && (
        <OpenInApp link={{ code: "", ...link }} href={appLinkTo(link)} system={phoneBrowser} />
      )}
      {inviter ? (
        <Card>
          <WhatIsShared />
        </Card>
      ) : null}
      {me && isOnItsServer ? (
        <Button label={t("joinAs", { name: me.user.name })} onPress={() => join(link)} />
      ) : (
        <>
          {me && <Banner text={t("otherServer")} />}
          {inviter ? (
            <Segmented
              label={t("account")}
              value={isNew ? "new" : "old"}
              onChange={(value) => setIsNew(value === "new")}
              options={[
                { value: "new", label: t("newAccount") },
                { value: "old", label: t("oldAccount") },
              ]}
            />
          ) : null}
          {inviter && isNew ? <NewAccountForm {...forms} /> : <OldAccountForm {...forms} />}
        </>
      )}
      {leave}
    </EntranceScreen>
  );
}
