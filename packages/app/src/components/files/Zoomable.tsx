import type { ReactNode } from "react";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface Props {
  children: ReactNode;
  /** 1 for a swipe to the left, -1 to the right. While zoomed in, a drag moves the content instead. */
  onSwipe: (step: number) => void;
}

/** Fills its place with content that a pinch or a double tap enlarges. */
export function Zoomable({ children, onSwipe }: Props): ReactNode {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const size = useSharedValue({ width: 0, height: 0 });

  function settle(target: number): void {
    "worklet";
    const inside = (offset: number, side: number): number => {
      const most = (side * (target - 1)) / 2;
      return withTiming(Math.min(most, Math.max(-most, offset)));
    };
    scale.set(withTiming(target));
    x.set(inside(x.get(), size.get().width));
    y.set(inside(y.get(), size.get().height));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) =>
        scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange))),
      )
      .onEnd(() => settle(scale.get())),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        x.set(x.get() + changeX);
        if (scale.get() > 1) y.set(y.get() + changeY);
      })
      .onEnd(({ translationX }) => {
        if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
        settle(scale.get());
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => settle(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  // A modal is outside the app's own root for gestures.
  return (
    <GestureHandlerRootView style={FRAME}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={FRAME} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
          <Animated.View style={[FILL, moved]}>{children}</Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const FRAME = { flex: 1, overflow: "hidden" } as const;
const FILL = { flex: 1, pointerEvents: "none" } as const;
