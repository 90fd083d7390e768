import { type ReactNode, useState } from "react";
import { Animated, Pressable, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AppText } from "./AppText";
import { SOFT_GROUNDS, type StatusTone } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { SidewaysDrag } from "./SidewaysDrag";
import { type Action, PressesIgnored, Tap } from "./Tap";

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: StatusTone;
  onPress: Action;
}

interface Props {
  actions: SwipeAction[];
  children: ReactNode;
}

const ACTION_WIDTH = 96;
const DRAG_START = 10;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;

/** Swiping left uncovers shortcuts. Each must also be on the record's own screen, and none deletes. */
export function SwipeRow(props: Props): ReactNode {
  return props.actions.length > 0 ? <Swiping {...props} /> : props.children;
}

/** One gesture and one animated value. The library's swipeable costs more than the card inside it. */
function Swiping({ actions, children }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [isOpen, setOpen] = useState(false);
  const [uncovered, setUncovered] = useState(false);
  const width = actions.length * ACTION_WIDTH;
  const rest = isOpen ? -width : 0;

  function settle(opens: boolean): void {
    const slide = { toValue: opens ? -width : 0, duration: 160, useNativeDriver: false };
    setOpen(opens);
    Animated.timing(offset, slide).start(({ finished }) => finished && setUncovered(opens));
  }

  return (
    <SidewaysDrag
      threshold={DRAG_START}
      onStart={() => setUncovered(true)}
      onMove={(distance) => offset.setValue(Math.max(-width, Math.min(0, rest + distance)))}
      onEnd={(distance, speed) => settle(rest + distance + speed * FLICK_SECONDS < -width / 2)}
    >
      {uncovered && (
        <View style={styles.actions(width)}>
          {actions.map(({ label, icon, tone, onPress }) => (
            <Tap
              key={label}
              style={styles.action(tone)}
              onPress={() => {
                settle(false);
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
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>
        <PressesIgnored value={uncovered}>{children}</PressesIgnored>
        {isOpen && (
          <Pressable aria-hidden tabIndex={-1} style={styles.cover} onPress={() => settle(false)} />
        )}
      </Animated.View>
    </SidewaysDrag>
  );
}

const styles = StyleSheet.create((theme) => ({
  cover: { position: "absolute", top: 0, bottom: 0, left: 0, right: 0 },
  actions: (width: number) => ({
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    width,
    flexDirection: "row",
  }),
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
