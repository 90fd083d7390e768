import { useIsFocused, usePathname } from "expo-router";
import { useEffect } from "react";
import { goBack } from "../../services/navigation";

/** The browser's Back and Reload bypass the navigator, and so its question about typed text. */
export function useBrowserGuard(hasChanges: boolean): void {
  const isGuarding = useIsFocused() && hasChanges;
  const path = usePathname();

  useEffect(() => {
    if (!isGuarding) return;

    function leaveAsTheAppDoes(event: NavigateEvent): void {
      const isLeaving =
        event.navigationType === "traverse" && new URL(event.destination.url).pathname !== path;
      if (!isLeaving || !event.cancelable) return;
      event.preventDefault();
      goBack();
    }

    const listeners = new AbortController();
    window.navigation?.addEventListener("navigate", leaveAsTheAppDoes, {
      signal: listeners.signal,
    });
    addEventListener("beforeunload", (event) => event.preventDefault(), {
      signal: listeners.signal,
    });
    return () => listeners.abort();
  }, [isGuarding, path]);
}
