import { byOrder } from "@nhip/sync/company/outbox";
import type { ReactNode } from "react";
import { AppText } from "../../components/kit/AppText";
import { Button } from "../../components/kit/Button";
import { Column } from "../../components/kit/Layout";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { SectionLabel } from "../../components/kit/SectionLabel";
import { LoadFailure } from "../../components/records/LoadFailure";
import { Screen } from "../../components/shell/Screen";
import { EarlierAccountCard } from "../../components/sync/EarlierAccountCard";
import { editHeading } from "../../components/sync/editText";
import { askToDismiss, RefusedEditCard } from "../../components/sync/RefusedEditCard";
import { SyncSummary } from "../../components/sync/SyncSummary";
import { UnreadableCard } from "../../components/sync/UnreadableCard";
import { useRecords } from "../../hooks/useRecords";
import { refusedEdits, resend, useWaitingEdits } from "../../state/sync";
import { t } from "../../strings/sync";

/** Later ones move up as these are sent or dismissed. */
const SHOWN = 30;

function more(total: number): string | undefined {
  return total > SHOWN ? t("andMore", { count: total - SHOWN }) : undefined;
}

export function Sync(): ReactNode {
  const waiting = useWaitingEdits();
  const { records, status, retry } = useRecords(refusedEdits);
  const refused = [...records].sort(byOrder).reverse();
  const lost = refused.filter(({ mayResend }) => mayResend);

  return (
    <Screen title={t("title")} guide="sync">
      <Page>
        <SyncSummary hasRefused={refused.length > 0} />
        <EarlierAccountCard />
        <UnreadableCard />
        {status === "failed" && <LoadFailure retry={retry} />}
        {refused.length > 0 && (
          <Column>
            <SectionLabel tone="danger">{t("refused")}</SectionLabel>
            {lost.length > 1 && (
              <Button label={t("resendAll", { count: lost.length })} onPress={() => resend(lost)} />
            )}
            {refused.slice(0, SHOWN).map((edit) => (
              <RefusedEditCard key={edit.id} edit={edit} />
            ))}
            {refused.length > SHOWN && (
              <AppText variant="caption" tone="muted">
                {more(refused.length)}
              </AppText>
            )}
            {refused.length > 1 && (
              <Button look="quiet" label={t("dismissAll")} onPress={() => askToDismiss(refused)} />
            )}
          </Column>
        )}
        <RowGroup title={t("waitingList")} footer={more(waiting.length)}>
          {waiting.slice(0, SHOWN).map((edit) => (
            <ListRow key={edit.id} title={edit.label} subtitle={editHeading(edit)} />
          ))}
        </RowGroup>
      </Page>
    </Screen>
  );
}
