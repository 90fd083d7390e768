import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../kit/AppText";
import { Icon } from "../kit/Icon";
import { Column } from "../kit/Layout";
import { Page } from "../kit/Page";
import { Screen, type ScreenProps } from "../shell/Screen";

interface Props extends Pick<ScreenProps, "leading" | "guide" | "children"> {
  title: string;
  hint?: string;
}

/** The frame of the screens that come before a sign-in. The title scrolls away for the keyboard. */
export function EntranceScreen({ title, hint, children, ...frame }: Props): ReactNode {
  return (
    <Screen {...frame}>
      <Page>
        <Column gap={4}>
          <View style={styles.mark}>
            <Icon name="pulse" size={34} tone="onAccent" />
          </View>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {hint ? <AppText tone="muted">{hint}</AppText> : null}
        </Column>
        {children}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: {
    width: 60,
    height: 60,
    marginBottom: 12,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accent,
  },
}));
