import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { confirm } from "../../state/confirm";
import { session$ } from "../../state/session";
import { common } from "../../strings/common";
import { useBrowserGuard } from "./useBrowserGuard";

/** Asks before typed text is lost by leaving the screen. Returns the switch that lifts the guard. */
export function useDiscardGuard(hasChanges: boolean): (lifted: boolean) => void {
  const navigation = useNavigation();
  const lifted = useRef(false);
  useBrowserGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      lifted.current ||
      session$.status.peek() !== "signedIn" ||
      (await confirm({
        title: common("discardTitle"),
        confirmLabel: common("discard"),
        cancelLabel: common("keepEditing"),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return (value) => {
    lifted.current = value;
  };
}
