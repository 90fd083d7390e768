import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Android's Back button closes the overlay instead of leaving the screen. */
export function useDismissKey(dismiss: () => void): void {
  // Subscribed once: the latest subscriber is asked first, and that must stay the topmost overlay.
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
