import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { api } from "../state/session";
import { useRetryOnReconnect } from "./useRetryOnReconnect";

export interface ServerData<T> {
  /** The last answer, which stays when a later attempt fails. */
  data?: T;
  error?: Error;
  reload(): void;
}

/** What only the server has. It is read again whenever the screen or the connection comes back. */
export function useServerData<T>(path: string): ServerData<T> {
  const [answer, setAnswer] = useState<{ path: string; data?: T; error?: Error }>();
  const [attempt, setAttempt] = useState(0);
  const focused = useIsFocused();
  const reload = (): void => setAttempt((count) => count + 1);
  useRetryOnReconnect(answer?.error !== undefined, reload);

  useEffect(() => {
    if (!focused) return;
    const request = new AbortController();
    api()
      .get<T>(path, { signal: request.signal })
      .then(
        (data) => setAnswer({ path, data }),
        (error: Error) => {
          if (request.signal.aborted) return;
          setAnswer((last) => ({ ...(last?.path === path && last), path, error }));
        },
      );
    return () => request.abort();
  }, [path, attempt, focused]);

  return { ...(answer?.path === path && answer), reload };
}
