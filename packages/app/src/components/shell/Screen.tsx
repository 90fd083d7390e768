import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { goBack, goHome, openGuide } from "../../services/navigation";
import { common } from "../../strings/common";
import { GUTTER } from "../../ui/theme";
import { AppText } from "../kit/AppText";
import { IconButton } from "../kit/IconButton";
import { Column } from "../kit/Layout";
import { LargeTitle, type LargeTitleProps } from "./LargeTitle";
import { SlowCallSpinner } from "./SlowCallSpinner";

const LEADING = {
  home: { icon: "home", tone: "accent", onPress: goHome },
  back: { icon: "chevron-back", tone: "text", onPress: goBack },
  cancel: { icon: "close", tone: "text", onPress: goBack },
  close: { icon: "close", tone: "text", onPress: goBack },
} as const;

export interface ScreenProps extends Partial<LargeTitleProps> {
  leading?: keyof typeof LEADING | "none";
  /** Puts the title in the bar, for forms and details. */
  compact?: boolean;
  /** The screen code of its guide. */
  guide?: string;
  /** `IconButton`s at the right of the bar. */
  actions?: ReactNode;
  /** Stays put under the title: search, chips. */
  header?: ReactNode;
  /** Usually one `Page` or `List`. */
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onTitlePress,
  leading = "back",
  compact,
  guide,
  actions,
  header,
  children,
}: ScreenProps): ReactNode {
  const largeTitle = compact ? undefined : title;
  return (
    <View style={styles.screen}>
      <View style={styles.bar}>
        {leading !== "none" && <IconButton {...LEADING[leading]} label={common(leading)} />}
        <Column gap={0} grow>
          {compact && title ? (
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
          ) : null}
          {compact && subtitle ? (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <SlowCallSpinner />
        {actions}
        {guide ? (
          <IconButton
            icon="help-circle-outline"
            label={common("guide")}
            onPress={() => openGuide(guide)}
          />
        ) : null}
      </View>
      {largeTitle || header ? (
        <View style={styles.header}>
          {largeTitle ? (
            <LargeTitle title={largeTitle} subtitle={subtitle} onTitlePress={onTitlePress} />
          ) : null}
          {header}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  screen: { flex: 1, paddingTop: rt.insets.top, backgroundColor: theme.colors.canvas },
  bar: {
    minHeight: 52,
    paddingVertical: 4,
    paddingHorizontal: 6,
    gap: 2,
    flexDirection: "row",
    alignItems: "center",
  },
  header: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
}));
