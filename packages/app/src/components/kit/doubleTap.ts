import type { GestureResponderEvent } from "react-native";
import { touchOf } from "./touchOf";
import type { Touch } from "./touchTypes";

/**
 * The second half of a double tap is dropped, whatever it lands on: the same control, or the row,
 * dialog or screen that the first half brought under the finger. A tap elsewhere is never held up.
 */

const DOUBLE_TAP_MS = 400;
/** Just over half the smallest target, so that its neighbour is another place. */
const SAME_PLACE = 24;

let last: { touch: Touch; repeatable?: string } | undefined;

/** Whether this press should act. If so, it is the one that the next is compared with. */
export function acceptPress(event: GestureResponderEvent, control: string): boolean {
  const touch = touchOf(event);
  if (touch && last && last.repeatable !== control && follows(touch, last.touch)) return false;
  last = touch && { touch };
  return true;
}

/** Lets the control that was just pressed be pressed again at once. */
export function allowRepeat(control: string): void {
  if (last) last.repeatable = control;
}

function follows(touch: Touch, first: Touch): boolean {
  const isNear = Math.hypot(touch.x - first.x, touch.y - first.y) < SAME_PLACE;
  return isNear && (touch.isSecondClick ?? touch.time - first.time < DOUBLE_TAP_MS);
}
