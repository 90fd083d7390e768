import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * Keeps a list's data still while another screen covers it. In a browser, rows that are redrawn
 * while hidden measure as empty, and the list loses its place.
 */
export function useHeldWhileCovered<T extends object>(value: T): T {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState<T>();
  if (isFocused === (held !== undefined)) setHeld(isFocused ? undefined : value);
  return held ?? value;
}
