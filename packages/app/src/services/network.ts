import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** The device joined or left a network. Whether the server answers is known only by asking it. */
export function onConnectionChange(listener: (isConnected: boolean) => void): void {
  addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
}

/** Returns the way to stop listening. */
export function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function isInFront(): boolean {
  return AppState.currentState !== "background";
}
