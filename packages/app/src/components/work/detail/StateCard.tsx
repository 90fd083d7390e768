import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../../kit/AppText";
import type { StatusTone } from "../../kit/Badge";
import { Card } from "../../kit/Card";
import { Icon, type IconName } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { LinkedText } from "../../kit/LinkedText";

interface Props {
  icon: IconName;
  tone: StatusTone;
  title: string;
  caption?: string | null;
  text?: string | null;
  evidence?: ReactNode;
  /** The ways to answer it. */
  children?: ReactNode;
}

/** Something about a task that waits for someone's answer. */
export function StateCard({
  icon,
  tone,
  title,
  caption,
  text,
  evidence,
  children,
}: Props): ReactNode {
  return (
    <Card>
      <Row>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="strong" grow>
          {title}
        </AppText>
      </Row>
      {caption ? (
        <AppText variant="small" tone="muted">
          {caption}
        </AppText>
      ) : null}
      {text ? <LinkedText text={text} /> : null}
      {evidence}
      {children ? (
        <Row wrap style={styles.answers}>
          {children}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ answers: { marginTop: 4, rowGap: 4 } });
