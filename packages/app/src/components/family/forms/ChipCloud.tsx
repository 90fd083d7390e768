import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "../../kit/Layout";

export function ChipCloud({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={6} role="group" aria-label={label} style={styles.chips}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
