import { observable } from "@legendapp/state";
import type { CallWatcher } from "./client";

const SPINNER_AFTER_MS = 1000;
const WARNING_AFTER_MS = 15_000;

/** Follows the calls in flight, for the spinner, the warning and the offline notice. */
export class CallMonitor {
  readonly isSlow$ = observable(false);
  /** False from a call that got no answer until one that does. */
  readonly isOnline$ = observable(true);
  private slowCalls = 0;
  private hasWarned = false;

  /** `warn` is not repeated until the server has answered in good time again. */
  constructor(private readonly warn: () => void) {}

  readonly watch: CallWatcher = () => {
    let isSlow = false;
    const spinner = setTimeout(() => {
      isSlow = true;
      this.countSlow(1);
    }, SPINNER_AFTER_MS);
    const warning = setTimeout(() => {
      if (!this.hasWarned) this.warn();
      this.hasWarned = true;
    }, WARNING_AFTER_MS);

    return (wasAnswered) => {
      clearTimeout(spinner);
      clearTimeout(warning);
      if (isSlow) this.countSlow(-1);
      else if (wasAnswered) this.hasWarned = false;
      this.isOnline$.set(wasAnswered);
    };
  };

  private countSlow(step: number): void {
    this.slowCalls += step;
    this.isSlow$.set(this.slowCalls > 0);
  }
}
