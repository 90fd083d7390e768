import type { ReactNode } from "react";
import { useDictation } from "../../hooks/useDictation";
import { showToast } from "../../services/toast";
import { t } from "../../strings/dictation";
import { IconButton } from "./IconButton";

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
  if (listening)
    return <IconButton icon="stop-circle" tone="danger" label={t("stop")} onPress={stop} />;

  const dictate = (): Promise<void> =>
    start({
      onTranscript: (heard) => onChange([value.trimEnd(), heard].filter(Boolean).join(separator)),
      onEnd(problem) {
        if (!problem) return;
        showToast(t(problem));
        onFallBackToTyping();
      },
    });
  return <IconButton icon="mic-outline" tone="muted" label={t("dictate")} onPress={dictate} />;
}
