import type { ReactNode } from "react";
import { View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  const failed = type === "error";
  return (
    <View role="alert" style={styles.toast}>
      <Icon
        name={failed ? "alert-circle" : "information-circle"}
        tone={failed ? "danger" : "accent"}
      />
      <AppText variant="small">{text1}</AppText>
    </View>
  );
}

const CONFIG: ToastConfig = { info: renderToast, error: renderToast };

export function Toasts(): ReactNode {
  const { rt } = useUnistyles();
  // Below the title bar's buttons, so that a toast never covers them.
  return <Toast config={CONFIG} topOffset={rt.insets.top + 52} />;
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    maxWidth: "92%",
    paddingHorizontal: 14,
    paddingVertical: 12,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.raised,
    boxShadow: theme.shadow,
  },
}));
