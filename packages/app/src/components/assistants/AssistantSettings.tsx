import { type Assistant, type Domain, REPLY_STYLES } from "@nhip/shared/assistants/records";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { showError } from "../../services/toast";
import { messages } from "../../state/assistants/chats";
import { changeAssistant, consents, nameOf, useAssistant } from "../../state/assistants/settings";
import { confirmDelete } from "../../state/confirm";
import { useLocalValue, useRecordsWhere } from "../../state/records";
import { t } from "../../strings/assistants";
import { t as tConsent } from "../../strings/assistantsConsent";
import { Field } from "../forms/Field";
import { Card } from "../kit/Card";
import { Chip } from "../kit/Chip";
import { GroupHeader } from "../kit/GroupHeader";
import { Input } from "../kit/Input";
import { Column, Row } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { SwitchRow } from "../kit/SwitchRow";
import { AssistantAvatar } from "./AssistantAvatar";
import { AvatarPicker } from "./AvatarPicker";
import { destinationText } from "./ConsentSheet";

interface Props {
  domain: Domain;
  open: boolean;
  onToggle: () => void;
}

/** One assistant's collapsible section. Each change is saved as it is made. */
export function AssistantSettings({ domain, open, onToggle }: Props): ReactNode {
  const assistant = useAssistant(domain);
  return (
    <Card style={styles.card}>
      <GroupHeader
        title={nameOf(assistant)}
        open={open}
        onToggle={onToggle}
        trailing={<AssistantAvatar domain={domain} size={40} />}
      />
      {open && (
        <Column gap={16} style={styles.fields}>
          <NameField assistant={assistant} />
          <AvatarPicker domain={domain} />
          <Field label={t("replyStyle")}>
            <Row wrap role="group" aria-label={t("replyStyle")} style={styles.chips}>
              {REPLY_STYLES.map((replyStyle) => (
                <Chip
                  key={replyStyle}
                  label={t(replyStyle)}
                  selected={replyStyle === assistant.replyStyle}
                  onPress={() => changeAssistant(domain, { replyStyle })}
                />
              ))}
            </Row>
          </Field>
          <Privacy assistant={assistant} />
        </Column>
      )}
    </Card>
  );
}

function NameField({ assistant }: { assistant: Assistant }): ReactNode {
  const [typed, setTyped] = useState<string>();
  return (
    <Field label={t("name")}>
      <Input
        label={t("name")}
        placeholder={t(assistant.id)}
        maxLength={40}
        value={typed ?? assistant.name ?? ""}
        onChange={(name) => {
          setTyped(name);
          changeAssistant(assistant.id, { name }).catch(showError);
        }}
      />
    </Field>
  );
}

function Privacy({ assistant }: { assistant: Assistant }): ReactNode {
  const { id, askEveryTime } = assistant;
  const chat = useRecordsWhere(messages, "domain", id).records;
  const consent = useLocalValue(consents[id]).value;
  const allowed = consent
    ? t("allowed", {
        kinds: [tConsent("messages"), ...consent.kinds.map((kind) => tConsent(kind))].join(", "),
        destination: destinationText(consent.destination),
      })
    : t("notAllowed");

  async function deleteChat(): Promise<void> {
    if (await confirmDelete(t("clearName", { name: nameOf(assistant) })))
      await messages.removeMany(chat.map((message) => message.id));
  }

  return (
    <RowGroup title={t("privacy")} footer={`${t(`${id}Sees`)}. ${allowed}`}>
      <SwitchRow
        title={t("askEveryTime")}
        value={askEveryTime}
        onChange={(value) => changeAssistant(id, { askEveryTime: value })}
      />
      {consent && (
        <ListRow tone="danger" title={t("revoke")} onPress={() => consents[id].set(null)} />
      )}
      {chat.length > 0 && <ListRow tone="danger" title={t("clear")} onPress={deleteChat} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  fields: { paddingVertical: 8 },
  chips: { rowGap: 0 },
});
