import { Linking } from "react-native";

/** Takes the user to where a refused permission can be given. */
export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
