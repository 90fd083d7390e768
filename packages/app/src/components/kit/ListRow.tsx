import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText, type Tone } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { type Action, Tap } from "./Tap";

interface Props {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** A control beside the row, outside its press area. */
  trailing?: ReactNode;
  tone?: Tone;
  /** Makes the row a choice, ticked when true. */
  checked?: boolean;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  tone,
  checked,
  onPress,
}: Props): ReactNode {
  const isChoice = checked !== undefined;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={tone ?? "accent"} />}
      <Column gap={0} grow>
        <AppText tone={tone}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="small" tone="muted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {checked && <Icon name="checkmark" tone="accent" />}
      {onPress && !isChoice && !trailing && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  return (
    <View style={[styles.row, !!trailing && styles.withTrailing]}>
      {onPress ? (
        <Tap
          role={isChoice ? "checkbox" : "button"}
          aria-checked={checked}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Tap>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  withTrailing: { paddingRight: 10 },
  content: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 12,
    flexDirection: "row",
    alignItems: "center",
  },
  value: { maxWidth: "50%", textAlign: "right" },
});
