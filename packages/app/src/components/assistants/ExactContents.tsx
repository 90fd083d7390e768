import { Fragment, type ReactNode, useState } from "react";
import { t } from "../../strings/assistants";
import { common } from "../../strings/common";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { sentFacts } from "./sentFacts";

const PAGE = 25;

/** The very objects that would be sent, field by field. */
export function ExactContents({
  items,
  onBack,
}: {
  items: object[];
  onBack: () => void;
}): ReactNode {
  const [count, setCount] = useState(PAGE);
  const rest = items.length - count;
  return (
    <>
      <Button look="quiet" icon="chevron-back" label={common("back")} onPress={onBack} />
      {items.slice(0, count).map((item, index) => (
        <Card key={index}>
          <AppText variant="small" tone="muted">
            {sentFacts(item).map(([label, value], line) => (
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
