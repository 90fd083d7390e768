import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

function show(type: "info" | "error", text: string, visibilityTime: number): void {
  Toast.show({ type, text1: text, visibilityTime });
  // Only browsers read out an alert by themselves.
  AccessibilityInfo.announceForAccessibility(text);
}

export function showToast(text: string): void {
  show("info", text, 3000);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function showError(error: unknown): void {
  show("error", messageOf(error), 6000);
}
