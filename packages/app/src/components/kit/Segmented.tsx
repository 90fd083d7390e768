import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "./AppText";
import { Tap } from "./Tap";

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText
              variant="small"
              tone={chosen ? "text" : "muted"}
              center
              style={chosen && styles.bold}
            >
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { flexDirection: "row", borderRadius: 22, backgroundColor: theme.colors.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    justifyContent: "center",
    borderRadius: 22,
    borderWidth: 3,
    borderColor: theme.colors.sunken,
  },
  chosen: { backgroundColor: theme.colors.raised },
  bold: { fontWeight: "600" },
}));
