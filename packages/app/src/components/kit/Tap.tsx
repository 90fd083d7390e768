import { createContext, type ReactNode, use, useId } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type ViewProps,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { showError } from "../../services/toast";
import { acceptPress, allowRepeat } from "./doubleTap";
import { PendingWork } from "./pendingWork";

/** A press handler. If it returns a promise that fails, the user is shown why. */
export type Action = () => unknown;

/** True inside a swiped row: the release that ends a swipe must not also press it. */
export const PressesIgnored = createContext(false);

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: ViewProps["style"];
  onPress: Action;
  /** Each of several quick taps counts, as on a stepper. A press that returns a promise never does. */
  repeatable?: boolean;
}

export function Tap({ style, onPress, repeatable, disabled, ...rest }: Props): ReactNode {
  const isIgnored = use(PressesIgnored);
  const hold = use(PendingWork);
  const id = useId();

  function press(event: GestureResponderEvent): void {
    if (isIgnored || !acceptPress(event, id)) return;
    const result = onPress();
    if (result instanceof Promise) {
      result.catch(showError);
      hold?.(result);
    } else if (repeatable) allowRepeat(id);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
