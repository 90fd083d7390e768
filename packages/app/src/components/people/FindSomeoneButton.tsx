import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { findByVoice } from "../../state/people/useFindShortcut";
import { entry } from "../../strings/peopleEntry";
import { AppText } from "../kit/AppText";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";

export function FindSomeoneButton(): ReactNode {
  return (
    <Card tinted label={entry("findByVoice")} onPress={findByVoice} style={styles.card}>
      <Column gap={0} grow>
        <AppText variant="strong" tone="accent">
          {entry("findSomeone")}
        </AppText>
        <AppText variant="small" tone="muted">
          {entry("findHint")}
        </AppText>
      </Column>
      <View style={styles.microphone}>
        <Icon name="mic" size={24} tone="onAccent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingVertical: 10, gap: 12, flexDirection: "row", alignItems: "center" },
  microphone: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 22,
    backgroundColor: theme.colors.accent,
  },
}));
