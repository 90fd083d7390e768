import { type PointerEvent, type ReactNode, useRef } from "react";
import type { SidewaysDragProps } from "./SidewaysDrag";

interface Drag {
  startX: number;
  distance: number;
  speed: number;
  time: number;
  isActive: boolean;
}

/** Plain pointer events: the gesture library would be a fifth of the first load, and slow each row. */
export function SidewaysDrag(props: SidewaysDragProps): ReactNode {
  const { threshold, onStart, onMove, onEnd, children } = props;
  const drag = useRef<Drag>(undefined);

  function press({ clientX, timeStamp }: PointerEvent): void {
    drag.current = { startX: clientX, distance: 0, speed: 0, time: timeStamp, isActive: false };
  }

  function move(event: PointerEvent): void {
    const before = drag.current;
    if (!before || event.buttons !== 1) return;
    const distance = event.clientX - before.startX;
    const speed = (1000 * (distance - before.distance)) / (event.timeStamp - before.time || 1);
    const isActive = before.isActive || Math.abs(distance) > threshold;
    drag.current = { ...before, distance, speed, time: event.timeStamp, isActive };
    if (isActive && !before.isActive) {
      event.currentTarget.setPointerCapture(event.pointerId);
      onStart();
    }
    if (isActive) onMove(distance);
  }

  function release(): void {
    if (drag.current?.isActive) onEnd(drag.current.distance, drag.current.speed);
    drag.current = undefined;
  }

  return (
    <div
      style={AREA}
      onPointerDown={press}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={release}
    >
      {children}
    </div>
  );
}

const AREA = {
  position: "relative",
  overflow: "hidden",
  touchAction: "pan-y",
  userSelect: "none",
  WebkitUserSelect: "none",
} as const;
