import { type ReactNode, useState } from "react";
import { messageOf, showToast } from "../../services/toast";
import {
  declineEarlierAccount,
  takeEarlierAccount,
  useEarlierAccount,
} from "../../state/earlierAccount";
import { t } from "../../strings/sync";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Input } from "../kit/Input";
import { Column, Row } from "../kit/Layout";

export function EarlierAccountCard(): ReactNode {
  const status = useEarlierAccount();
  const [password, setPassword] = useState("");
  const [failure, setFailure] = useState<string>();
  if (status === "none") return null;

  const take = (): Promise<void> =>
    takeEarlierAccount(password).then(
      () => showToast(t("earlierTaken")),
      (error: unknown) => setFailure(messageOf(error)),
    );

  return (
    <Card>
      <Column>
        <AppText variant="strong">{t("earlier")}</AppText>
        <AppText variant="small" tone="muted">
          {t("earlierHint")}
        </AppText>
        <Input
          kind="password"
          label={t("earlierPassword")}
          placeholder={t("earlierPassword")}
          value={password}
          onChange={setPassword}
          invalid={failure !== undefined}
        />
        {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
        <Row wrap>
          <Button grow label={t("earlierTake")} onPress={take} />
          {status === "offered" && (
            <Button grow look="quiet" label={t("earlierLater")} onPress={declineEarlierAccount} />
          )}
        </Row>
      </Column>
    </Card>
  );
}
