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
  /** Listens, and resolves to what was said when the speaker stops; to nothing if they were cut off. */
  hear(options: { maySayNothing: boolean }): Promise<string | undefined>;
  stopHearing(): void;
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
  /** The dictation whose words are still wanted. */
  const wanted = useRef<object>(undefined);

  async function start(
    onHeard: (said: string | undefined) => void,
    maySayNothing = false,
  ): Promise<void> {
    const before = speechReplaces ? "" : text.trimEnd();
    const turn = { said: undefined as string | undefined };
    wanted.current = turn;
    const names = await hints?.();
    if (wanted.current !== turn) return onHeard(undefined);
    await dictation.start({
      hints: names,
      onTranscript(heard) {
        turn.said = heard;
        if (wanted.current === turn) setText(`${before} ${heard}`.trim());
      },
      onEnd(problem) {
        const isWanted = wanted.current === turn;
        setShowsProblem(isWanted && !(maySayNothing && problem === "silence"));
        onHeard(isWanted && !problem ? turn.said : undefined);
      },
    });
    if (wanted.current === undefined) dictation.stop();
  }

  function stopHearing(): void {
    wanted.current = undefined;
    dictation.stop();
  }

  return {
    text,
    setText(next) {
      stopHearing();
      setShowsProblem(false);
      setText(next);
    },
    isListening: dictation.listening,
    problem: showsProblem && dictation.problem ? t(dictation.problem) : undefined,
    language,
    listen: () => start(() => {}),
    hear: ({ maySayNothing }) =>
      new Promise((resolve, reject) => start(resolve, maySayNothing).catch(reject)),
    stopHearing,
    finishListening: dictation.stop,
    async switchLanguage() {
      stopHearing();
      await switchSpeechLanguage();
    },
  };
}
