import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { common } from "../../strings/common";
import { Card } from "./Card";
import { Column } from "./Layout";

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  return (
    <Column role="progressbar" aria-label={common("loading")}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={styles.bone("75%")} />
          <View style={styles.bone("40%")} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  bone: (width: `${number}%`) => ({
    width,
    height: 14,
    marginVertical: 4,
    borderRadius: 7,
    backgroundColor: theme.colors.sunken,
  }),
}));
