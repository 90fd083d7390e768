import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { type Action, Tap } from "./Tap";
import { useBusy } from "./useBusy";

interface Props {
  label: string;
  onPress: Action;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  leading?: ReactNode;
}

export function Chip({ label, onPress, selected, count, icon, leading }: Props): ReactNode {
  const [busy, press] = useBusy(onPress);
  const tone = selected ? "accent" : "text";
  return (
    <Tap
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-busy={busy}
      repeatable
      onPress={press}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="small" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" tone={selected ? "accent" : "muted"}>
            {formatCount(count)}
          </AppText>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 300, paddingVertical: 4, justifyContent: "center" },
  pill: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 13,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selected: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentSoft },
}));
