import { createContext, use } from "react";
import { useUnistyles } from "react-native-unistyles";

export const BOTTOM_BAR_CLEARANCE = 104;

/** How much of a screen's foot is covered by floating controls. */
export const FloatingHeight = createContext(0);

/** The padding that lets the end of a scrolling page come clear of the bars. */
export function useBottomClearance(): number {
  const { rt } = useUnistyles();
  return use(FloatingHeight) + rt.insets.bottom + 16;
}
