import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText, type Tone } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { type Action, Tap } from "./Tap";

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  tone?: Tone;
  /** A count on the corner; zero shows none. */
  badge?: number;
  disabled?: boolean;
  /** A stepper: each of several quick taps counts. */
  repeatable?: boolean;
}

export function IconButton({ icon, label, tone, badge, ...tap }: Props): ReactNode {
  return (
    <Tap aria-label={badge ? `${label}: ${badge}` : label} {...tap} style={styles.button}>
      <Icon name={icon} size={24} tone={tone} />
      {badge ? (
        <View style={styles.badge}>
          <AppText variant="label" tone="onAccent" maxFontSizeMultiplier={1} style={styles.count}>
            {badge > 99 ? "99+" : badge}
          </AppText>
        </View>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.danger,
  },
  count: { fontSize: 13, lineHeight: 20 },
}));
