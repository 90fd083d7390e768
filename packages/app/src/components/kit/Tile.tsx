import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText, type Tone } from "./AppText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { SectionLabel } from "./SectionLabel";
import type { Action } from "./Tap";

interface Props {
  label: string;
  figure: string;
  hint?: string;
  tone?: Tone;
  tinted?: boolean;
  onPress?: Action;
}

/** One big figure. Tiles in a `<Row wrap>` sit two abreast. */
export function Tile({ label, figure, hint, tone, tinted, onPress }: Props): ReactNode {
  return (
    <Card tinted={tinted} onPress={onPress} style={styles.tile}>
      <Row gap={2}>
        <SectionLabel>{label}</SectionLabel>
        {onPress && <Icon name="chevron-forward" size={14} tone="muted" />}
      </Row>
      <AppText variant="figure" tone={tone ?? (tinted ? "accent" : "text")}>
        {figure}
      </AppText>
      {hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "45%", alignSelf: "stretch", gap: 2 },
});
