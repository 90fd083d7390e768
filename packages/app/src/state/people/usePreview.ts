import { readSpokenPerson } from "@nhip/shared/people/spokenPerson";
import { readVoiceCommand } from "@nhip/shared/people/voiceCommands";
import { useEffect, useEffectEvent, useState } from "react";
import type { Search } from "./finding";
import type { Finding } from "./useFinding";

/** A gap longer than those between words. A recogniser waits a second or more before it ends. */
const PAUSE_MS = 120;

/** What the words heard so far find, from the speaker's first pause until the question is answered. */
export function usePreview(finding: Finding, heard: string): Search | undefined {
  const [preview, setPreview] = useState<Search>();
  const look = useEffectEvent((words: string) => finding.preview(words));
  if (!heard && preview) setPreview(undefined);
  useEffect(() => {
    if (!heard || readVoiceCommand(heard) || readSpokenPerson(heard)) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      look(heard).then((search) => isCurrent && search && setPreview(search), console.warn);
    }, PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [heard]);
  return heard ? preview : undefined;
}
