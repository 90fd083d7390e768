import { useValue } from "@legendapp/state/react";
import { signInBody } from "@nhip/shared/api/accounts";
import { type Href, router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EntranceScreen } from "../../components/account/EntranceScreen";
import { LoginFields } from "../../components/account/LoginFields";
import { initialServer, serverAddress, ServerField } from "../../components/account/ServerField";
import { SubmitButton } from "../../components/account/SubmitButton";
import { useAnswer } from "../../components/account/useAnswer";
import { useSubmit } from "../../components/account/useSubmit";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { browserStorage } from "../../services/browserStorage";
import { ownServer } from "../../services/serverAddress";
import { hasKnownUsers, serverHealth, signIn } from "../../state/entrance";
import { session$, startSession } from "../../state/session";
import { t } from "../../strings/account";

const schema = signInBody.extend({ server: serverAddress });

export function SignIn(): ReactNode {
  const params = useLocalSearchParams<{ server?: string }>();
  const form = useRecordForm(schema, {
    server: initialServer(params.server),
    login: "",
    password: "",
  });
  const submission = useSubmit(form, ({ server, ...body }) => signIn(server, body));
  const health = useAnswer(async () => (ownServer ? serverHealth(ownServer) : undefined)).value;
  const canRescue = useAnswer(hasKnownUsers).value;
  const hasExpired = useValue(session$.hasExpired);
  const failure = useValue(session$.failure);

  return (
    <EntranceScreen leading="none" guide="sign-in" title="Nhịp" hint={t("tagline")}>
      {failure ? (
        <Banner tone="danger" icon="alert-circle-outline" text={failure} onPress={startSession} />
      ) : null}
      {canRescue === false && browserStorage?.hasMark() && (
        <Banner tone="danger" icon="archive-outline" text={t("erased")} />
      )}
      {hasExpired && <Banner text={t("expired")} />}
      {health?.needsSetup && (
        <Banner tone="accent" text={t("needsSetup")} onPress={() => router.push("/setup")} />
      )}
      <ServerField form={form} />
      <LoginFields form={form} onSubmit={submission.submit} />
      <SubmitButton label={t("signIn")} {...submission} />
      <AppText variant="small" tone="muted" center>
        {t("forgot")}
      </AppText>
      <RowGroup>
        <ListRow icon="link-outline" title={t("haveLink")} onPress={() => router.push("/accept")} />
        {canRescue && (
          <ListRow
            icon="archive-outline"
            title={t("rescue")}
            onPress={() => router.push("/rescue" as Href)}
          />
        )}
      </RowGroup>
    </EntranceScreen>
  );
}
