import { SHEET_LIMITS, type SheetKind } from "@nhip/shared/api/imports";
import { MB } from "@nhip/shared/api/limits";
import { type ReactNode, useState } from "react";
import { files } from "../../services/files";
import { messageOf } from "../../services/toast";
import type { Source } from "../../state/imports/useSheet";
import { t } from "../../strings/imports";
import { formatCount } from "../../ui/format";
import { Field } from "../forms/Field";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Input } from "../kit/Input";
import { Column } from "../kit/Layout";
import { Page } from "../kit/Page";

const size = SHEET_LIMITS.bytes / MB;

export function ChooseSheet({
  kind,
  open,
}: {
  kind: SheetKind;
  open: (source: Source) => Promise<void>;
}): ReactNode {
  const [pasted, setPasted] = useState("");
  const [failure, setFailure] = useState<string>();

  function read(name: string, bytes: Uint8Array): Promise<void> {
    setFailure(undefined);
    return open({ name, bytes: bytes.slice().buffer }).catch((error: unknown) =>
      setFailure(messageOf(error)),
    );
  }

  async function pick(): Promise<void> {
    const file = await files.pick();
    if (!file) return;
    if (file.size > SHEET_LIMITS.bytes) setFailure(t("tooLarge", { size }));
    else await read(file.name, await file.bytes());
  }

  return (
    <Page>
      <Card tinted>
        <Column>
          <AppText variant="strong">{t(`${kind}Intro`)}</AppText>
          <AppText variant="small" tone="muted">
            {t(`${kind}Hint`)}
          </AppText>
          <Button icon="document-outline" label={t("chooseFile")} onPress={pick} />
          <AppText variant="caption" tone="muted" center>
            {t("fileTerms", { size, rows: formatCount(SHEET_LIMITS.rows) })}
          </AppText>
        </Column>
      </Card>
      {failure && <Banner tone="danger" icon="alert-circle-outline" text={failure} />}
      <Field label={t("paste")}>
        <Input
          kind="lines"
          label={t("paste")}
          placeholder={t("pasteHint")}
          value={pasted}
          onChange={setPasted}
        />
      </Field>
      {pasted.trim() !== "" && (
        <Button
          look="soft"
          label={t("readPaste")}
          onPress={() => read(t("pasted"), new TextEncoder().encode(pasted))}
        />
      )}
    </Page>
  );
}
