import type { Sent } from "@nhip/shared/assistants/sentRecords";
import { Fragment, type ReactNode, useState } from "react";
import { t } from "../../strings/assistants";
import { t as consent } from "../../strings/assistantsConsent";
import { common } from "../../strings/common";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { sentFacts } from "./sentFacts";

const PAGE = 25;

/** The very objects that would be sent, field by field. */
export function ExactContents({
  items,
  members = [],
  onBack,
}: {
  items: object[];
  members?: Sent<"members">[];
  onBack: () => void;
}): ReactNode {
  const [count, setCount] = useState(PAGE);
  const rest = items.length - count;
  const named = (item: object): object =>
    "memberId" in item
      ? { ...item, memberId: members.find(({ id }) => id === item.memberId)?.name }
      : item;
  return (
    <>
      <Button look="quiet" icon="chevron-back" label={common("back")} onPress={onBack} />
      {items.some((item) => "id" in item) && (
        <AppText variant="caption" tone="muted">
          {consent("idsHint")}
        </AppText>
      )}
      {items.slice(0, count).map((item, index) => (
        <Card key={index}>
          <AppText variant="small" tone="muted">
            {sentFacts(named(item)).map(([label, value], line) => (
              <Fragment key={line}>
                {line > 0 && "\n"}
                {label}: <AppText variant="small">{value}</AppText>
              </Fragment>
            ))}
          </AppText>
        </Card>
      ))}
      {rest > 0 && (
        <Button
          look="soft"
          label={t("showMore", { count: Math.min(rest, count) })}
          onPress={() => setCount(count * 2)}
        />
      )}
    </>
  );
}
