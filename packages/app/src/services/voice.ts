import type { Locale } from "@nhip/shared/locale";
import { speak, stop } from "expo-speech";
import { LANGUAGE_TAGS } from "./speech";

/** Some voices never report their end, and the conversation must go on. */
const PATIENCE_MS = 3000;
const MS_PER_CHARACTER = 150;

/** Reads aloud with the device's own voice. It resolves when the voice ends, is stopped or fails. */
export function say(text: string, locale: Locale): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(end, PATIENCE_MS + text.length * MS_PER_CHARACTER);
    function end(): void {
      clearTimeout(timer);
      resolve();
    }
    speak(text, {
      language: LANGUAGE_TAGS[locale],
      // Dictation leaves the app's audio session set for recording, in which a voice is very quiet.
      useApplicationAudioSession: false,
      onDone: end,
      onStopped: end,
      onError: end,
    });
  });
}

export function hush(): void {
  stop().catch(console.warn);
}
