import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "./AppText";
import { SOFT_GROUNDS, type StatusTone } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { type Action, Tap } from "./Tap";

interface Props {
  text: string;
  tone?: StatusTone;
  icon?: IconName;
  onPress?: Action;
}

export function Banner({
  text,
  tone = "warning",
  icon = "information-circle-outline",
  onPress,
}: Props): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="small" tone={tone} grow>
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} tone={tone} />}
    </>
  );
  if (onPress)
    return (
      <Tap onPress={onPress} style={styles.banner(tone)}>
        {content}
      </Tap>
    );
  return (
    <View role={tone === "danger" ? "alert" : "status"} style={styles.banner(tone)}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: StatusTone) => ({
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 8,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[SOFT_GROUNDS[tone]],
  }),
}));
