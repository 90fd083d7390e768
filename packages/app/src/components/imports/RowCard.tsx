import type { SheetRow } from "@nhip/shared/api/imports";
import type { ReactNode } from "react";
import { t } from "../../strings/imports";
import { AppText } from "../kit/AppText";
import { Badge } from "../kit/Badge";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";

export interface RowText {
  title: string;
  facts: string;
}

export function RowCard({
  row,
  title,
  facts,
  onPress,
}: RowText & { row: SheetRow; onPress: () => void }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <Column gap={2} grow>
          <AppText variant="strong" tone={row.skip ? "muted" : undefined} numberOfLines={2}>
            {title || t("row", { line: row.line })}
          </AppText>
          {facts ? (
            <AppText variant="small" tone="muted">
              {facts}
            </AppText>
          ) : null}
          {row.problems.map(({ code, message }) => (
            <AppText key={code} variant="small" tone="warning">
              {message}
            </AppText>
          ))}
        </Column>
        {row.skip && <Badge label={t("leftOut")} />}
      </Row>
    </Card>
  );
}
