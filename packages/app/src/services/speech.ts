import type { Locale } from "@nhip/shared/locale";
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
} from "expo-speech-recognition";

export type SpeechProblem = "denied" | "silence" | "language" | "network" | "unavailable";

export interface ListenOptions {
  locale: Locale;
  /** Names that the recogniser should expect. Browsers ignore them. */
  hints?: string[];
  /** Everything heard so far, each time that it changes. */
  onTranscript: (transcript: string) => void;
  onEnd: (problem: SpeechProblem | undefined) => void;
}

export interface Listening {
  /** Stops the microphone and waits for the last words. */
  finish(): void;
  cancel(): void;
}

const PROBLEMS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  "not-allowed": "denied",
  "no-speech": "silence",
  "speech-timeout": "silence",
  "language-not-supported": "language",
  network: "network",
};

export const LANGUAGE_TAGS = { vi: "vi-VN", en: "en-US" };
// Apple's limit on contextual strings.
const MAX_HINTS = 100;

let active: { ended: Promise<void> } | undefined;

export async function listen({
  locale,
  hints,
  onTranscript,
  onEnd,
}: ListenOptions): Promise<Listening | undefined> {
  if (!recognizer.isRecognitionAvailable()) return void onEnd("unavailable");
  if (!(await recognizer.requestPermissionsAsync()).granted) return void onEnd("denied");
  // There is one recogniser, and its events do not say whose they are.
  if (active) {
    recognizer.abort();
    await active.ended;
  }

  let problem: SpeechProblem | undefined = "silence";
  let hasHeard = false;
  let markEnded: () => void;
  const session = { ended: new Promise<void>((resolve) => (markEnded = resolve)) };
  const end = (): void => {
    subscriptions.forEach((subscription) => subscription.remove());
    active = undefined;
    markEnded();
    // iOS and Android may report silence after they have given words.
    onEnd(hasHeard && problem === "silence" ? undefined : problem);
  };
  const subscriptions = [
    recognizer.addListener("result", ({ results }) => {
      const transcript = results[0]?.transcript.trim().normalize("NFC");
      if (!transcript) return;
      hasHeard = true;
      onTranscript(transcript);
    }),
    recognizer.addListener("error", ({ error }) => {
      problem = error === "aborted" ? undefined : (PROBLEMS[error] ?? "unavailable");
      // Browsers do not always follow a refusal with `end`.
      if (problem === "denied") end();
    }),
    recognizer.addListener("end", end),
  ];
  active = session;
  recognizer.start({
    lang: LANGUAGE_TAGS[locale],
    interimResults: true,
    contextualStrings: hints?.slice(0, MAX_HINTS),
  });
  return {
    finish: () => void (active === session && recognizer.stop()),
    cancel: () => void (active === session && recognizer.abort()),
  };
}
