import { acceptBody, type CodeInfo } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { loginText } from "@nhip/shared/spellings";
import { appLink, type CodeLink } from "@nhip/sync/api/address";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { phoneBrowser } from "../../services/phoneBrowser";
import { ownServer } from "../../services/serverAddress";
import { confirm } from "../../state/confirm";
import { accept } from "../../state/entrance";
import { session$ } from "../../state/session";
import { t } from "../../strings/account";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { EntranceScreen } from "./EntranceScreen";
import { leaveEntrance } from "./leaveEntrance";
import { OpenInApp } from "./OpenInApp";
import { SubmitButton } from "./SubmitButton";
import { useSubmit } from "./useSubmit";

/** Accepting signs in as the link's person, so anyone else who is signed in is asked first. */
async function mayReplaceAccount(
  { server }: CodeLink,
  { name, login }: CodeInfo,
): Promise<boolean> {
  const { status, me, address } = session$.peek();
  if (status !== "signedIn" || !me) return true;
  if (address === server && [me.user.email, me.user.phone].includes(login)) return true;
  return confirm({
    title: t("switchTitle", { name }),
    message: t("switchMessage", { current: me.user.name, login: loginText(login) }),
    confirmLabel: t("switchAccount"),
  });
}

export function AcceptForm({ link, info }: { link: CodeLink; info: CodeInfo }): ReactNode {
  const form = useRecordForm(acceptBody, { code: link.code, password: "" });
  const submission = useSubmit(form, async (body) => {
    if (await mayReplaceAccount(link, info)) await accept(link.server, body).then(leaveEntrance);
  });
  const { name, login, companyName, needsCurrentPassword } = info;
  const isReset = info.kind === "reset";
  const hint = isReset ? "resetHint" : needsCurrentPassword ? "joinExistingHint" : "joinHint";

  return (
    <EntranceScreen
      leading="none"
      guide="accept"
      title={isReset ? t("resetTitle") : t("joinTitle", { company: companyName ?? "" })}
      hint={t(hint, { name, login: loginText(login) })}
    >
      {/* Anyone can send a link, so a phone says where the password is about to go. */}
      {!ownServer && (
        <Banner tone="muted" icon="server-outline" text={t("onServer", { address: link.server })} />
      )}
      {phoneBrowser && <OpenInApp link={link} system={phoneBrowser} />}
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t(isReset ? "newPassword" : "password")}
        hint={needsCurrentPassword ? undefined : t("passwordHint", { min: LIMITS.passwordMin })}
        autoComplete={needsCurrentPassword ? "current-password" : "new-password"}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t(isReset ? "savePassword" : "join")} {...submission} />
      {ownServer && !phoneBrowser ? (
        <Button
          look="quiet"
          icon="phone-portrait-outline"
          label={t("openInApp")}
          onPress={() => Linking.openURL(appLink(link))}
        />
      ) : null}
    </EntranceScreen>
  );
}
