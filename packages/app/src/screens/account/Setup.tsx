import { setupBody } from "@nhip/shared/api/accounts";
import { LIMITS } from "@nhip/shared/api/limits";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EntranceScreen } from "../../components/account/EntranceScreen";
import { leaveEntrance } from "../../components/account/leaveEntrance";
import { initialServer, serverAddress, ServerField } from "../../components/account/ServerField";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAnswer } from "../../components/account/useAnswer";
import { useSubmit } from "../../components/account/useSubmit";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Button } from "../../components/kit/Button";
import { ownServer } from "../../services/serverAddress";
import { serverHealth, setUp } from "../../state/entrance";
import { t } from "../../strings/account";

const schema = setupBody.extend({ server: serverAddress });

export function Setup(): ReactNode {
  const { code = "", server } = useLocalSearchParams<{ code?: string; server?: string }>();
  const form = useRecordForm(schema, {
    server: initialServer(server),
    code,
    companyName: "",
    name: "",
    email: "",
    password: "",
  });
  const submission = useSubmit(form, ({ server, ...body }) =>
    setUp(server, body).then(leaveEntrance),
  );
  const health = useAnswer(async () => (ownServer ? serverHealth(ownServer) : undefined)).value;

  if (health && !health.needsSetup) {
    return (
      <EntranceScreen leading="none" title={t("alreadySetUp")} hint={t("alreadySetUpHint")}>
        <Button label={t("continue")} onPress={leaveEntrance} />
      </EntranceScreen>
    );
  }
  return (
    <EntranceScreen leading="none" guide="setup" title={t("setupTitle")} hint={t("setupHint")}>
      <ServerField form={form} />
      {!code && (
        <TextField
          form={form}
          name="code"
          kind="code"
          label={t("setupCode")}
          hint={t("setupCodeHint")}
        />
      )}
      <TextField form={form} name="companyName" label={t("companyName")} />
      <TextField
        form={form}
        name="name"
        label={t("yourName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField form={form} name="email" kind="email" label={t("email")} autoComplete="email" />
      <TextField
        form={form}
        name="password"
        kind="password"
        label={t("password")}
        hint={t("passwordHint", { min: LIMITS.passwordMin })}
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("createCompany")} {...submission} />
    </EntranceScreen>
  );
}
