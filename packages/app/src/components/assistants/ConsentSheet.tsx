import { BUILT_IN } from "@nhip/shared/assistants/chat";
import { kindsIn, type RecordKind } from "@nhip/shared/assistants/sentRecords";
import { type ReactNode, useState } from "react";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import type { ConsentRequest } from "../../state/assistants/useAsking";
import { t } from "../../strings/assistantsConsent";
import { common } from "../../strings/common";
import { formatCount } from "../../ui/format";
import { Button } from "../kit/Button";
import { Row } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Sheet } from "../kit/Sheet";
import { ExactContents } from "./ExactContents";

export function destinationText(destination: string): string {
  return destination === BUILT_IN ? t("builtIn") : t("model", { destination });
}

export function ConsentSheet({ outgoing, decide }: ConsentRequest): ReactNode {
  const { messages, records, destination, ...settings } = outgoing;
  const name = nameOf(useAssistant(outgoing.domain));
  const [opened, setOpened] = useState<RecordKind | "messages">();
  const cancel = (): void => decide(false);
  return (
    <Sheet open onClose={cancel} title={opened ? t(opened) : t("title", { name })}>
      {opened ? (
        <ExactContents
          items={opened === "messages" ? [...messages, settings] : (records[opened] ?? [])}
          members={records.members}
          onBack={() => setOpened(undefined)}
        />
      ) : (
        <>
          <RowGroup
            title={t("what")}
            footer={`${t("tapHint")} ${records.persons ? t("noContactDetails") : ""}`.trim()}
          >
            <ListRow
              title={t("messages")}
              value={formatCount(messages.length)}
              onPress={() => setOpened("messages")}
            />
            {kindsIn(records).map((kind) => (
              <ListRow
                key={kind}
                title={t(kind)}
                value={formatCount(records[kind]?.length ?? 0)}
                onPress={() => setOpened(kind)}
              />
            ))}
          </RowGroup>
          <RowGroup title={t("where")}>
            <ListRow
              icon="server-outline"
              title={destinationText(destination)}
              subtitle={t(destination === BUILT_IN ? "builtInHint" : "modelHint")}
            />
          </RowGroup>
          <Row>
            <Button grow look="quiet" label={common("cancel")} onPress={cancel} />
            <Button grow label={t("allow")} onPress={() => decide(true)} />
          </Row>
        </>
      )}
    </Sheet>
  );
}
