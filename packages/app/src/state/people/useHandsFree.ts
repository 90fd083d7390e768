// One tap starts a conversation: hear a question, say the best match, then hear "gọi", "người khác"
// or another question. Silence, a call, a touch or leaving the screen ends it.
import { opensWithCall, readVoiceCommand, spokenName } from "@nhip/shared/people/voiceCommands";
import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { startCall } from "../../services/links";
import { hush, say } from "../../services/voice";
import { t } from "../../strings/peopleFind";
import type { Draft } from "../assistants/useDraft";
import { currentLocale } from "../preferences";
import { type Candidate, candidatesOf, type Search } from "./finding";
import type { Finding } from "./useFinding";

export interface HandsFree {
  isOn: boolean;
  /** Whom "gọi" would call. */
  offered: Candidate | undefined;
  start(): Promise<void>;
  stop(): void;
}

interface Options {
  draft: Draft;
  finding: Pick<Finding, "latest" | "skipTo">;
  /** Resolves to nothing if there is no answer to read aloud. */
  ask(question: string): Promise<Search | undefined>;
}

/** After this many questions in a row that find nobody, it is probably hearing the radio. */
const MOST_MISSES = 2;

export function useHandsFree({ draft, finding, ask }: Options): HandsFree {
  const [isOn, setOn] = useState(false);
  const [offered, setOffered] = useState<Candidate>();
  const conversation = useRef<AbortController>(undefined);
  const stop = (): void => conversation.current?.abort();
  const navigation = useNavigation();
  useEffect(() => {
    const end = (): void => conversation.current?.abort();
    const stopWatching = navigation.addListener("blur", end);
    return () => {
      stopWatching();
      end();
    };
  }, [navigation]);

  async function converse(signal: AbortSignal): Promise<void> {
    const before = finding.latest();
    let waiting = before ? candidatesOf(before) : [];
    for (let turn = 0, misses = 0; misses < MOST_MISSES && !signal.aborted; turn++) {
      setOffered(waiting[0]);
      const said = await draft.hear({ maySayNothing: turn > 0 });
      if (!said || signal.aborted) return;
      const command = readVoiceCommand(said);
      if (command) draft.setText("");
      if (command === "stop") return;
      if (command === "call" && waiting[0]?.phone) return startCall(waiting[0].phone);
      if (command === "next") waiting = waiting.slice(1);
      if (!command) {
        const search = await ask(said);
        if (!search || signal.aborted) return;
        const [heard] = waiting;
        waiting = candidatesOf(search);
        // Naming the one who was just read aloud is a yes.
        if (turn > 0 && heard?.phone && heard.id === waiting[0]?.id && opensWithCall(said))
          return startCall(heard.phone);
      }
      misses = waiting.length > 0 ? 0 : misses + 1;
      setOffered(waiting[0]);
      if (waiting[0]) finding.skipTo(waiting[0].id);
      await say(
        waiting[0] ? offerOf(waiting[0]) : t(command === "next" ? "sayNobodyElse" : "sayNobody"),
        currentLocale(),
      );
    }
  }

  return {
    isOn,
    offered,
    start() {
      stop();
      const own = new AbortController();
      conversation.current = own;
      own.signal.addEventListener("abort", () => {
        draft.stopHearing();
        hush();
        setOn(false);
        setOffered(undefined);
      });
      setOn(true);
      return converse(own.signal).finally(() => own.abort());
    },
    stop,
  };
}

function offerOf({ name, title, phone }: Candidate): string {
  const who = [spokenName(name), title].filter(Boolean).join(", ");
  return t(phone ? "sayOffer" : "sayNoNumber", { who });
}
