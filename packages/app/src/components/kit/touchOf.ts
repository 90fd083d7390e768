import type { GestureResponderEvent } from "react-native";
import type { Touch } from "./touchTypes";

/** A press by a keyboard or a screen reader has no place. */
export function touchOf(event?: GestureResponderEvent): Touch | undefined {
  const touch = event?.nativeEvent;
  if (touch?.pageX === undefined) return undefined;
  return { x: touch.pageX, y: touch.pageY, time: touch.timestamp };
}
