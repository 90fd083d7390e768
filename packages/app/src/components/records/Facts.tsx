import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../kit/AppText";
import { Column } from "../kit/Layout";
import { LinkedText } from "../kit/LinkedText";
import { RowGroup } from "../kit/RowGroup";

export type Fact = [label: string, value: string | null | undefined | false];

/** A record's fields; empty ones are skipped. */
export function Facts({ title, facts }: { title?: string; facts: Fact[] }): ReactNode {
  return (
    <RowGroup title={title}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} gap={0} style={styles.fact}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <LinkedText text={value as string} />
          </Column>
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fact: { paddingHorizontal: 14, paddingVertical: 10 } });
