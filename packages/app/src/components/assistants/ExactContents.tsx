import { type ReactNode, useState } from "react";
import { t } from "../../strings/assistants";
import { common } from "../../strings/common";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";

const PAGE = 25;

function linesOf(item: object): string {
  return Object.entries(item)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([key, value]) => `${key}: ${typeof value === "string" ? value : JSON.stringify(value)}`)
    .join("\n");
}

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
          <AppText variant="small">{linesOf(item)}</AppText>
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
