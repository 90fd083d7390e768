import { useValue } from "@legendapp/state/react";
import { LANGUAGE_NAMES } from "@nhip/shared/locale";
import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useDictation } from "../../hooks/useDictation";
import { showError, showToast } from "../../services/toast";
import { session$ } from "../../state/session";
import { switchSpeechLanguage, useSpeechLanguage } from "../../state/speechLanguage";
import { t } from "../../strings/dictation";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Tap } from "./Tap";

interface Props {
  value: string;
  onChange: (value: string) => void;
  /** What goes between the existing text and the spoken words. */
  separator?: string;
  onFallBackToTyping: () => void;
}

export function DictationButton({
  value,
  onChange,
  separator = " ",
  onFallBackToTyping,
}: Props): ReactNode {
  const { listening, start, stop } = useDictation();
  const startsOver = useRef(false);

  function dictateAfter(typed: string): Promise<void> {
    return start({
      onTranscript: (heard) => onChange([typed.trimEnd(), heard].filter(Boolean).join(separator)),
      onEnd(problem) {
        if (startsOver.current) {
          startsOver.current = false;
          // What was heard in the wrong language is nonsense.
          onChange(typed);
          dictateAfter(typed).catch(showError);
        } else if (problem) {
          showToast(t(problem));
          onFallBackToTyping();
        }
      },
    });
  }

  async function switchLanguage(): Promise<void> {
    startsOver.current = true;
    await switchSpeechLanguage();
    stop();
  }

  function dictate(): Promise<void> {
    startsOver.current = false;
    return dictateAfter(value);
  }

  if (!listening)
    return <IconButton icon="mic-outline" tone="muted" label={t("dictate")} onPress={dictate} />;
  return (
    <>
      <LanguageSwitch onPress={switchLanguage} />
      <IconButton icon="stop-circle" tone="danger" label={t("stop")} onPress={stop} />
    </>
  );
}

function LanguageSwitch({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const language = useSpeechLanguage();
  // The choice is kept with the user.
  if (useValue(session$.status) !== "signedIn") return null;
  return (
    <Tap
      aria-label={t("switchFrom", { language: LANGUAGE_NAMES[language] })}
      onPress={onPress}
      style={styles.language}
    >
      <AppText variant="label" tone="accent">
        {language.toUpperCase()}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  language: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
