import { createContext, type ReactNode, use } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { showError } from "../../services/toast";

/** A press handler. If it returns a promise that fails, the user is shown why. */
export type Action = () => unknown;

/** True inside a swiped row: the release that ends a swipe must not also press it. */
export const PressesIgnored = createContext(false);

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: ViewProps["style"];
  onPress: Action;
}

export function Tap({ style, onPress, disabled, ...rest }: Props): ReactNode {
  const isIgnored = use(PressesIgnored);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => isIgnored || void Promise.resolve(onPress()).catch(showError)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
