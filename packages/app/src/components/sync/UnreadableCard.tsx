import { BACKUP_KINDS } from "@nhip/shared/backup/kinds";
import type { ReactNode } from "react";
import { useRecords } from "../../hooks/useRecords";
import { files } from "../../services/files";
import { useLocale } from "../../state/preferences";
import { forgetUnreadable, unreadableRows } from "../../state/sync";
import { t } from "../../strings/sync";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { confirmDismissal } from "./RefusedEditCard";

export function UnreadableCard(): ReactNode {
  const { records } = useRecords(unreadableRows);
  const locale = useLocale();
  if (records.length === 0) return null;
  const kinds = BACKUP_KINDS.filter(({ name }) =>
    records.some(({ id }) => id.includes(`/${name}:`)),
  );
  const content = records.map(({ id, text }) => `${id}\n${text}\n`).join("\n");

  return (
    <Card>
      <AppText variant="strong" tone="danger">
        {t("unreadable")}
      </AppText>
      {kinds.length > 0 && <AppText>{kinds.map(({ label }) => label[locale]).join(", ")}</AppText>}
      <AppText variant="small" tone="muted">
        {t("unreadableHint")}
      </AppText>
      <Row wrap>
        <Button
          grow
          look="soft"
          label={t("saveRemains")}
          onPress={() => files.share({ name: "nhip-damaged.txt", mimeType: "text/plain", content })}
        />
        <Button
          grow
          look="quiet"
          label={t("dismiss")}
          onPress={async () => (await confirmDismissal()) && forgetUnreadable()}
        />
      </Row>
    </Card>
  );
}
