import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "../kit/AppText";
import { Icon, type IconName } from "../kit/Icon";
import { type Action, Tap } from "../kit/Tap";

export interface BarButton {
  label: string;
  icon: IconName;
  onPress: Action;
}

export interface BarTab extends BarButton {
  /** Fits a quarter of the bar, where `label` would not. */
  shortLabel?: string;
  /** Left out by a button that is not a page. */
  selected?: boolean;
}

export function BottomBar({ tabs, round }: { tabs: BarTab[]; round: BarButton }): ReactNode {
  return (
    <View role="navigation" style={styles.bar}>
      {tabs.slice(0, 2).map((tab) => (
        <Tab key={tab.label} {...tab} />
      ))}
      <Tap aria-label={round.label} onPress={round.onPress} style={styles.round}>
        <Icon name={round.icon} size={26} tone="onAccent" />
      </Tap>
      {tabs.slice(2).map((tab) => (
        <Tab key={tab.label} {...tab} />
      ))}
    </View>
  );
}

function Tab({ label, shortLabel, icon, selected, onPress }: BarTab): ReactNode {
  const tone = selected ? "accent" : "text";
  return (
    <Tap
      aria-label={label}
      aria-current={selected ? "page" : undefined}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={icon} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {shortLabel ?? label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  bar: {
    position: "absolute",
    left: 8,
    right: 8,
    bottom: Math.max(rt.insets.bottom, 12),
    padding: 4,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.raised,
    boxShadow: theme.shadow,
  },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", borderRadius: 28 },
  selected: { backgroundColor: theme.colors.accentSoft },
  // As in the system's own tab bars, labels keep one size: four must fit a narrow phone.
  label: { fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
  round: {
    width: 52,
    height: 52,
    marginHorizontal: 3,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 26,
    backgroundColor: theme.colors.accent,
  },
}));
