import Toast from "react-native-toast-message";

export function showToast(text: string): void {
  Toast.show({ type: "info", text1: text, visibilityTime: 3000 });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function showError(error: unknown): void {
  Toast.show({ type: "error", text1: messageOf(error), visibilityTime: 6000 });
}
