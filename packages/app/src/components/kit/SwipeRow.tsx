import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { SOFT_GROUNDS, type StatusTone } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { type Action, PressesIgnored, Tap } from "./Tap";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: StatusTone;
  onPress: Action;
}

/** Swiping left uncovers shortcuts. Each must also be on the record's own screen, and none deletes. */
export function SwipeRow({
  actions,
  children,
}: {
  actions: SwipeAction[];
  children: ReactNode;
}): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [uncovered, setUncovered] = useState(false);
  if (actions.length === 0) return children;

  const renderActions = (): ReactNode => (
    <View style={styles.actions(actions.length)}>
      {uncovered &&
        actions.map(({ label, icon, tone, onPress }) => (
          <Tap
            key={label}
            style={styles.action(tone)}
            onPress={() => {
              swipeable.current?.close();
              return onPress();
            }}
          >
            <Icon name={icon} tone={tone} />
            <AppText variant="label" tone={tone} center>
              {label}
            </AppText>
          </Tap>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setUncovered(true)}
      onSwipeableClose={() => setUncovered(false)}
    >
      <PressesIgnored value={uncovered}>{children}</PressesIgnored>
    </Swipeable>
  );
}

const ACTION_WIDTH = 96;

const styles = StyleSheet.create((theme) => ({
  actions: (count: number) => ({ width: count * ACTION_WIDTH, flexDirection: "row" }),
  action: (tone: StatusTone) => ({
    flex: 1,
    marginLeft: 6,
    padding: 4,
    gap: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[SOFT_GROUNDS[tone]],
  }),
}));
