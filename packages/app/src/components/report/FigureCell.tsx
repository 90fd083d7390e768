import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText, type Tone } from "../kit/AppText";
import { Tap } from "../kit/Tap";

interface Props {
  label: string;
  figure: string;
  /** Whose figure it is, for screen readers. */
  owner: string;
  tone?: Tone;
  onPress: () => void;
}

/** A small figure that opens its tasks. Cells in a `<Row wrap>` sit three abreast. */
export function FigureCell({ label, figure, owner, tone, onPress }: Props): ReactNode {
  return (
    <Tap aria-label={`${owner}, ${label}: ${figure}`} onPress={onPress} style={styles.cell}>
      <AppText variant="strong" tone={tone}>
        {figure}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: "31%", alignSelf: "stretch", minHeight: TOUCH_TARGET },
});
