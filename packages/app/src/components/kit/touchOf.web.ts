import type { GestureResponderEvent } from "react-native";
import type { Touch } from "./touchTypes";

export function touchOf(event?: GestureResponderEvent): Touch | undefined {
  const click = event?.nativeEvent as PointerEvent | undefined;
  if (!click?.detail) return undefined;
  // Safari on an iPhone counts every tap as a first click, and may say that a mouse made it.
  const isMouse = click.pointerType !== "touch" && !matchMedia("(pointer: coarse)").matches;
  return {
    x: click.clientX,
    y: click.clientY,
    time: click.timeStamp,
    isSecondClick: isMouse ? click.detail > 1 : undefined,
  };
}
