import { useEffect, useEffectEvent } from "react";
import { useOnline } from "../state/session";

export function useRetryOnReconnect(hasFailed: boolean, retry: () => void): void {
  const online = useOnline();
  const retryIfFailed = useEffectEvent(() => hasFailed && retry());
  useEffect(() => {
    if (online) retryIfFailed();
  }, [online]);
}
