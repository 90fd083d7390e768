import type { Locale } from "@nhip/shared/locale";
import { useRef, useState } from "react";
import { useDictation } from "../../hooks/useDictation";
import { t } from "../../strings/dictation";
import { switchSpeechLanguage, useSpeechLanguage } from "../speechLanguage";

/** A question being typed or spoken. */
export interface Draft {
  text: string;
  /** Typing ends a dictation, so that late words cannot undo a correction. */
  setText(text: string): void;
  isListening: boolean;
  /** Why the last dictation gave no text. */
  problem: string | undefined;
  language: Locale;
  listen(): Promise<void>;
  finishListening(): void;
  switchLanguage(): Promise<void>;
}

interface Options {
  initial?: string;
  /** Speech starts the question over, instead of adding to it. */
  speechReplaces?: boolean;
  /** Names that the recogniser should expect. */
  hints?: () => Promise<string[]>;
}

export function useDraft({ initial = "", speechReplaces, hints }: Options): Draft {
  const [text, setText] = useState(initial);
  const [showsProblem, setShowsProblem] = useState(false);
  const dictation = useDictation();
  const language = useSpeechLanguage();
  const takesSpeech = useRef(false);

  async function listen(): Promise<void> {
    const before = speechReplaces ? "" : text.trimEnd();
    takesSpeech.current = true;
    await dictation.start({
      hints: await hints?.(),
      onTranscript: (heard) => takesSpeech.current && setText(`${before} ${heard}`.trim()),
      onEnd: () => setShowsProblem(takesSpeech.current),
    });
  }

  return {
    text,
    setText(next) {
      takesSpeech.current = false;
      dictation.stop();
      setShowsProblem(false);
      setText(next);
    },
    isListening: dictation.listening,
    problem: showsProblem && dictation.problem ? t(dictation.problem) : undefined,
    language,
    listen,
    finishListening: dictation.stop,
    async switchLanguage() {
      dictation.stop();
      await switchSpeechLanguage();
    },
  };
}
