import { useState } from "react";
import type { Action } from "./Tap";

/** While a promise that the action returned is pending, further presses are ignored. */
export function useBusy(action: Action): [busy: boolean, press: Action] {
  const [busy, setBusy] = useState(false);
  function press(): unknown {
    if (busy) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    return result.finally(() => setBusy(false));
  }
  return [busy, press];
}
