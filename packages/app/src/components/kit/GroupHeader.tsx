import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "../../ui/format";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText, type Tone } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Tap } from "./Tap";

interface Props {
  title: string;
  open: boolean;
  onToggle: () => void;
  count?: number;
  tone?: Tone;
  trailing?: ReactNode;
}

/** The head of a collapsible group. */
export function GroupHeader({ title, open, onToggle, count, tone, trailing }: Props): ReactNode {
  return (
    <Row gap={0}>
      <Tap aria-expanded={open} onPress={onToggle} style={styles.toggle}>
        <Icon name={open ? "chevron-down" : "chevron-forward"} size={18} tone="muted" />
        <AppText variant="strong" tone={tone} grow>
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="small" tone="muted">
            {formatCount(count)}
          </AppText>
        )}
      </Tap>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingRight: 4,
    gap: 6,
    flexDirection: "row",
    alignItems: "center",
  },
});
