import { QUESTION_LENGTH } from "@nhip/shared/assistants/records";
import { LANGUAGE_NAMES } from "@nhip/shared/locale";
import { type ReactNode, useEffect, useRef } from "react";
import type { TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Asking } from "../../state/assistants/useAsking";
import type { Draft } from "../../state/assistants/useDraft";
import { t } from "../../strings/assistants";
import { t as tDictation } from "../../strings/dictation";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Banner } from "../kit/Banner";
import { ComposerCard, ComposerInput, SendButton } from "../kit/ComposerCard";
import { Icon } from "../kit/Icon";
import { IconButton } from "../kit/IconButton";
import { Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import { ConsentSheet } from "./ConsentSheet";

interface Props {
  draft: Draft;
  asking: Asking;
  placeholder: string;
  /** Why the last message was not sent. */
  failure?: string;
  onSend: (text: string) => Promise<void>;
}

export function Composer({ draft, asking, placeholder, failure, onSend }: Props): ReactNode {
  const input = useRef<TextInput>(null);
  const { text, problem, isListening } = draft;
  useEffect(() => {
    if (problem) input.current?.focus();
  }, [problem]);

  const isWaiting = asking.isBusy && !asking.consentRequest;
  const notice = problem ?? failure;
  function send(): Promise<void> {
    draft.setText(text);
    return onSend(text.trim());
  }

  return (
    <ComposerCard above={notice ? <Banner text={notice} /> : null} isActive={isListening}>
      <ComposerInput
        ref={input}
        aria-label={t("message")}
        placeholder={isListening ? t("listening") : placeholder}
        maxLength={QUESTION_LENGTH}
        readOnly={asking.isBusy}
        value={text}
        onChangeText={draft.setText}
      />
      <Row gap={4}>
        <Tap
          aria-label={t("speechLanguage", { language: LANGUAGE_NAMES[draft.language] })}
          onPress={draft.switchLanguage}
          style={styles.language}
        >
          <Icon name="language" size={16} tone="muted" />
          <AppText variant="label" tone="muted">
            {LANGUAGE_NAMES[draft.language]}
          </AppText>
        </Tap>
        <AppText role="status" variant="caption" tone="accent" grow numberOfLines={1}>
          {isWaiting ? t("thinking") : ""}
        </AppText>
        <IconButton
          icon={isListening ? "stop-circle" : "mic-outline"}
          tone={isListening ? "danger" : "accent"}
          label={tDictation(isListening ? "stop" : "dictate")}
          disabled={asking.isBusy}
          onPress={isListening ? draft.finishListening : draft.listen}
        />
        <SendButton
          label={t(isWaiting ? "stopWaiting" : "send")}
          icon={isWaiting ? "stop" : "arrow-up"}
          disabled={!isWaiting && text.trim() === ""}
          onPress={isWaiting ? asking.stop : send}
        />
      </Row>
      {asking.consentRequest && <ConsentSheet {...asking.consentRequest} />}
    </ComposerCard>
  );
}

const styles = StyleSheet.create({
  language: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    gap: 4,
    flexDirection: "row",
    alignItems: "center",
  },
});
