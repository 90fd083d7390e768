import type { Domain } from "@nhip/shared/assistants/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/assistants";
import { AppText } from "../kit/AppText";
import { Column } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { AssistantAvatar } from "./AssistantAvatar";

interface Props {
  domain: Domain;
  suggestions: string[];
  onAsk: (text: string) => Promise<void>;
}

export function ChatIntro({ domain, suggestions, onAsk }: Props): ReactNode {
  return (
    <>
      <Column gap={12} style={styles.intro}>
        <AssistantAvatar domain={domain} size={72} />
        <AppText tone="muted" center>
          {t(`${domain}Sees`)}
        </AppText>
      </Column>
      <RowGroup>
        {suggestions.map((text) => (
          <ListRow key={text} title={text} onPress={() => onAsk(text)} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, paddingTop: 12, alignItems: "center", justifyContent: "center" },
});
