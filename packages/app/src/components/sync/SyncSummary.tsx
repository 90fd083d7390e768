import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import { syncNow } from "../../state/session";
import { syncStatus$, useWaitingCount } from "../../state/sync";
import { t } from "../../strings/sync";
import { formatInstant } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { useLoadingText } from "./useLoadingText";

export function SyncSummary({ hasRefused }: { hasRefused: boolean }): ReactNode {
  const count = useWaitingCount();
  const lastSyncedAt = useValue(syncStatus$.lastSyncedAt);
  const problem = useValue(syncStatus$.problem);
  const loading = useLoadingText();
  const today = useToday();

  return (
    <Column>
      <Card>
        <Row gap={12}>
          {count > 0 || hasRefused ? (
            <Icon
              name={count > 0 ? "cloud-upload-outline" : "alert-circle-outline"}
              size={30}
              tone="warning"
            />
          ) : (
            <Icon name="cloud-done-outline" size={30} tone="success" />
          )}
          <Column gap={0} grow>
            <AppText variant="heading">
              {count > 0 ? t("waiting", { count }) : t(hasRefused ? "someRefused" : "allSent")}
            </AppText>
            <AppText variant="small" tone="muted">
              {lastSyncedAt
                ? t("lastSynced", { time: formatInstant(lastSyncedAt, today) })
                : t("neverSynced")}
            </AppText>
          </Column>
        </Row>
      </Card>
      {loading ? <Banner tone="accent" icon="cloud-download-outline" text={loading} /> : null}
      {problem ? <Banner icon="cloud-offline-outline" text={problem} /> : null}
      <Button look="soft" icon="sync" label={t("syncNow")} onPress={syncNow} />
    </Column>
  );
}
