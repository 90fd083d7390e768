import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export interface SidewaysDragProps {
  /** How far a finger moves before it counts as a drag. */
  threshold: number;
  onStart: () => void;
  onMove: (distance: number) => void;
  /** `speed` is in points a second. */
  onEnd: (distance: number, speed: number) => void;
  children: ReactNode;
}

/** Follows a sideways drag over its content, which it clips. Other drags scroll as usual. */
export function SidewaysDrag(props: SidewaysDragProps): ReactNode {
  const { threshold, onStart, onMove, onEnd, children } = props;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-threshold, threshold])
    .onStart(onStart)
    .onUpdate(({ translationX }) => onMove(translationX))
    .onEnd(({ translationX, velocityX }) => onEnd(translationX, velocityX));
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={CLIPPED}>
        {children}
      </View>
    </GestureDetector>
  );
}

const CLIPPED = { overflow: "hidden" } as const;
