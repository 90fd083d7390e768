// The device answers a question itself, so that cards never wait for the network. The question still
// goes to the server, with consent, since a model there may suggest someone where the finder has nobody.
import { useEffect, useRef, useState } from "react";
import { messageOf } from "../../services/toast";
import { consentStands } from "../assistants/ask";
import { type Asking, useAsking } from "../assistants/useAsking";
import { UnreachableError } from "../session";
import { candidatesOf, prepareSearch, requestFor, type Search, searchDevice } from "./finding";

export interface Finding {
  asking: Asking;
  found: Search | undefined;
  failure: string | undefined;
  /** Resolves to nothing if the question was not allowed, or failed. */
  find(question: string): Promise<Search | undefined>;
  /** What unfinished words find so far. Nothing is sent or kept. */
  preview(words: string): Promise<Search | undefined>;
  /** Searches the device again, after a record has changed. */
  refresh(): Promise<void>;
  latest(): Search | undefined;
  /** Brings a card to the top, and sends those above it to the end. */
  skipTo(id: string): void;
  clear(): void;
}

const REMEMBERED_QUESTIONS = 6;

const maySend = (): Promise<boolean> => consentStands("personal", ["persons"]);

export function useFinding(): Finding {
  const asking = useAsking();
  const [found, setFound] = useState<Search>();
  const [failure, setFailure] = useState<string>();
  const latest = useRef<Search>(undefined);
  const sending = useRef<Promise<unknown>>(undefined);
  useEffect(() => void prepareSearch().catch(console.warn), []);

  function show(search: Search | undefined): Search | undefined {
    setFound((latest.current = search));
    return search;
  }

  function withEarlier(question: string): string[] {
    const earlier = latest.current?.questions.filter((one) => one !== question) ?? [];
    return [...earlier, question].slice(-REMEMBERED_QUESTIONS);
  }

  function send(local: Search): Promise<Search | undefined> {
    // What already shows keeps its order, so that no card moves under a finger.
    const shown = (): Search =>
      latest.current?.questions === local.questions ? latest.current : local;
    return asking
      .send(() => requestFor(local.questions))
      .then(
        (reply) =>
          reply &&
          show(local.refs.length > 0 ? shown() : { ...local, text: reply.text, refs: reply.refs }),
        (error: unknown) =>
          error instanceof UnreachableError
            ? show({ ...shown(), isLocal: true })
            : void setFailure(messageOf(error)),
      );
  }

  async function abandon(): Promise<void> {
    asking.stop();
    await sending.current;
  }

  return {
    asking,
    found,
    failure,
    async find(question) {
      setFailure(undefined);
      await abandon();
      const local = await searchDevice(withEarlier(question));
      const isShownAtOnce = candidatesOf(local).length > 0 && (await maySend());
      if (isShownAtOnce) show(local);
      const answered = send(local);
      sending.current = answered;
      return isShownAtOnce ? local : answered;
    },
    async preview(words) {
      const search = (await maySend()) ? await searchDevice(withEarlier(words)) : undefined;
      return search && candidatesOf(search).length > 0 ? search : undefined;
    },
    async refresh() {
      await abandon();
      if (latest.current) show(await searchDevice(latest.current.questions));
    },
    latest: () => latest.current,
    skipTo(id) {
      const search = latest.current;
      const at = search?.refs.findIndex((ref) => ref.id === id) ?? 0;
      if (search && at > 0)
        show({ ...search, refs: [...search.refs.slice(at), ...search.refs.slice(0, at)] });
    },
    clear() {
      asking.stop();
      setFailure(undefined);
      show(undefined);
    },
  };
}
