import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { SectionLabel } from "../kit/SectionLabel";
import { Tap } from "../kit/Tap";

interface Props {
  title: string;
  link: string;
  href: Href;
}

export function SectionHead({ title, link, href }: Props): ReactNode {
  return (
    <Row>
      <Column grow>
        <SectionLabel>{title}</SectionLabel>
      </Column>
      <Tap onPress={() => router.push(href)} style={styles.link}>
        <AppText variant="small" tone="accent">
          {link}
        </AppText>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </Tap>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a thumb, without pushing the cards down.
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -8,
    gap: 2,
    flexDirection: "row",
    alignItems: "center",
  },
});
