import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastExtras {
  undo?: () => Promise<unknown>;
}

function show(
  type: "info" | "error",
  text: string,
  visibilityTime: number,
  props: ToastExtras = {},
): void {
  Toast.show({ type, text1: text, visibilityTime, props });
  // Only browsers read out an alert by themselves.
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(text: string): void {
  show("info", text, 3000);
}

/** Says what one tap changed, and offers to take it back. */
export function showUndoable(text: string, undo: () => Promise<unknown>): void {
  show("info", text, 6000, { undo });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function showError(error: unknown): void {
  show("error", messageOf(error), 6000);
}
