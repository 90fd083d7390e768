import type { ReactNode } from "react";
import { joinFacts } from "../../ui/joinFacts";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Column, Row } from "../kit/Layout";
import type { Action } from "../kit/Tap";

interface Props {
  title: string;
  /** Shown on one line; empty ones are skipped. */
  facts?: (string | null | undefined | false)[];
  leading?: ReactNode;
  /** A badge or a figure, not a control. */
  trailing?: ReactNode;
  onPress: Action;
}

export function RecordCard({ title, facts = [], leading, trailing, onPress }: Props): ReactNode {
  const line = joinFacts(...facts);
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        {leading}
        <Column gap={2} grow>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {line ? (
            <AppText variant="small" tone="muted" numberOfLines={2}>
              {line}
            </AppText>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}
