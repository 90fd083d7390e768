import { createContext, useEffect, useRef, useState } from "react";
import type { Action } from "./Tap";

type Hold = (work: Promise<unknown>) => void;

/** Inside it, a press that takes time, such as reading photos or finding the position, holds Save. */
export const PendingWork = createContext<Hold | undefined>(undefined);

/** `submit` waits until all held work has ended and been drawn, so that `action` sees its results. */
export function usePendingWork(action: Action): { hold: Hold; submit: () => Promise<unknown> } {
  const [count, setCount] = useState(0);
  const resume = useRef<(latest: Action) => void>(undefined);
  useEffect(() => {
    if (count > 0) return;
    resume.current?.(action);
    resume.current = undefined;
  });
  return {
    hold(work) {
      const release = (): void => setCount((held) => held - 1);
      setCount((held) => held + 1);
      work.then(release, release);
    },
    async submit() {
      if (count === 0) return action();
      return (await new Promise<Action>((resolve) => (resume.current = resolve)))();
    },
  };
}
