import { type ReactNode, useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { PressesIgnored } from "../../kit/Tap";

const TURN_DISTANCE = 60;

interface Props {
  onTurn: (weeks: 1 | -1) => void;
  children: ReactNode;
}

/** The week follows a sideways drag, and gives way to the next or the one before. */
export function WeekSwipe({ onTurn, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, succeeded) => {
      if (!succeeded || Math.abs(translationX) < TURN_DISTANCE) return;
      onTurn(translationX < 0 ? 1 : -1);
      offset.set(-translationX);
    })
    .onFinalize(() => {
      offset.set(withTiming(0, { duration: 200 }));
      // A browser sends its click just after the release.
      setTimeout(() => setIsDragging(false), 50);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[FILL, slide]}>
        <PressesIgnored value={isDragging}>{children}</PressesIgnored>
      </Animated.View>
    </GestureDetector>
  );
}

const FILL = { flex: 1 };
