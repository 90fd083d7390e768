import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import type { Action } from "./Tap";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: Action };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.empty}>
      <View style={styles.mark}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <AppText variant="heading" center>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" tone="muted" center>
          {hint}
        </AppText>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: { alignItems: "center", gap: 6, paddingHorizontal: 24, paddingVertical: 36 },
  mark: {
    width: 64,
    height: 64,
    marginBottom: 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 20,
    backgroundColor: theme.colors.accentSoft,
  },
  action: { marginTop: 12 },
}));
