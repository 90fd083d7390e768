import type { ChatReply } from "@nhip/shared/assistants/chat";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { ask, type Asked, type Outgoing } from "./ask";

export interface ConsentRequest {
  outgoing: Outgoing;
  decide(isAllowed: boolean): void;
}

export interface Asking {
  isBusy: boolean;
  consentRequest: ConsentRequest | undefined;
  /** Resolves to nothing when the user cancels, stops waiting or leaves. */
  send(prepare: () => Promise<Asked>): Promise<ChatReply | undefined>;
  stop(): void;
}

/** One question at a time, from a screen that shows `ConsentSheet`. */
export function useAsking(): Asking {
  const [isBusy, setBusy] = useState(false);
  const [consentRequest, setConsentRequest] = useState<ConsentRequest>();
  const call = useRef<AbortController>(undefined);
  useEffect(() => () => call.current?.abort(), []);

  function isAllowed(outgoing: Outgoing): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise<boolean>((decide) => setConsentRequest({ outgoing, decide })).finally(() =>
      setConsentRequest(undefined),
    );
  }

  return {
    isBusy,
    consentRequest,
    async send(prepare) {
      if (call.current) return undefined;
      call.current = new AbortController();
      const { signal } = call.current;
      setBusy(true);
      return prepare()
        .then((asked) => ask(asked, isAllowed, signal))
        .catch((error: unknown) => (signal.aborted ? undefined : Promise.reject(error)))
        .finally(() => {
          call.current = undefined;
          setBusy(false);
        });
    },
    stop: () => call.current?.abort(),
  };
}
