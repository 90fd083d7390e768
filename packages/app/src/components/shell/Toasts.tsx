import type { ReactNode } from "react";
import { View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { showToast, type ToastExtras } from "../../services/toast";
import { common } from "../../strings/common";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Tap } from "../kit/Tap";

function renderToast({
  type,
  text1,
  isVisible,
  hide,
  props: { undo },
}: ToastConfigParams<ToastExtras>): ReactNode {
  if (!isVisible) return null;
  const failed = type === "error";
  async function takeBack(): Promise<void> {
    hide();
    await undo?.();
    showToast(common("undone"));
  }
  return (
    <View role="alert" style={styles.toast}>
      <Icon
        name={failed ? "alert-circle" : "information-circle"}
        tone={failed ? "danger" : "accent"}
      />
      <AppText variant="small">{text1}</AppText>
      {undo && (
        <Tap onPress={takeBack} style={styles.undo}>
          <AppText variant="strong" tone="accent">
            {common("undo")}
          </AppText>
        </Tap>
      )}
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
  // Reaches the toast's edges, so that the toast is no taller for it.
  undo: {
    minHeight: TOUCH_TARGET,
    marginVertical: -12,
    marginRight: -14,
    paddingLeft: 6,
    paddingRight: 14,
    justifyContent: "center",
  },
}));
