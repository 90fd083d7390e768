import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";

export interface LargeTitleProps {
  title: string;
  subtitle?: string;
  /** Makes the title a switch, such as between companies. */
  onTitlePress?: () => void;
}

export function LargeTitle({ title, subtitle, onTitlePress }: LargeTitleProps): ReactNode {
  const content = (
    <Column gap={0}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? (
        <Row gap={4}>
          <AppText variant="small" tone={onTitlePress ? "accent" : "muted"}>
            {subtitle}
          </AppText>
          {onTitlePress && <Icon name="chevron-down" size={16} tone="accent" />}
        </Row>
      ) : null}
    </Column>
  );
  return onTitlePress ? (
    <Tap onPress={onTitlePress} style={styles.switcher}>
      {content}
    </Tap>
  ) : (
    content
  );
}

const styles = StyleSheet.create({ switcher: { alignSelf: "flex-start", maxWidth: "100%" } });
