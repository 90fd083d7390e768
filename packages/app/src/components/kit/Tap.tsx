import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { showError } from "../../services/toast";

/** A press handler. If it returns a promise that fails, the user is shown why. */
export type Action = () => unknown;

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  style?: ViewProps["style"];
  onPress: Action;
}

export function Tap({ style, onPress, disabled, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void Promise.resolve(onPress()).catch(showError)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
