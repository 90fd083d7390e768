import { useEffect, useRef, useState } from "react";
import { listen, type Listening, type ListenOptions, type SpeechProblem } from "../services/speech";
import { confirm } from "../state/confirm";
import { changePreferences, preferences$ } from "../state/preferences";
import { readSpeechLanguage } from "../state/speechLanguage";
import { t } from "../strings/dictation";

export interface Dictation {
  listening: boolean;
  /** Why the last attempt gave no text; word it with `strings/dictation`. */
  problem: SpeechProblem | undefined;
  start(options: Partial<ListenOptions> & Pick<ListenOptions, "onTranscript">): Promise<void>;
  stop(): void;
}

async function acceptNotice(): Promise<boolean> {
  if (preferences$.dictationNoticeSeen.peek()) return true;
  const accepted = await confirm({
    title: t("noticeTitle"),
    message: t("notice"),
    confirmLabel: t("proceed"),
  });
  if (accepted) await changePreferences({ dictationNoticeSeen: true });
  return accepted;
}

export function useDictation(): Dictation {
  const [listening, setListening] = useState(false);
  const [problem, setProblem] = useState<SpeechProblem>();
  const session = useRef<Listening>(undefined);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      session.current?.cancel();
    };
  }, []);

  return {
    listening,
    problem,
    async start(options) {
      if (!(await acceptNotice())) return options.onEnd?.(undefined);
      setProblem(undefined);
      setListening(true);
      session.current = await listen({
        locale: await readSpeechLanguage(),
        ...options,
        onEnd(cause) {
          setListening(false);
          setProblem(cause);
          options.onEnd?.(cause);
        },
      });
      // The screen may have closed while the system asked for permission.
      if (!mounted.current) session.current?.cancel();
    },
    stop: () => session.current?.finish(),
  };
}
