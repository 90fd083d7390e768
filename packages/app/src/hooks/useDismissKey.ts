import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Android's Back button closes the overlay instead of leaving the screen. */
export function useDismissKey(dismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);
}
