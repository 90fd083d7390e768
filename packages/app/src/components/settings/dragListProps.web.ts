import type { ViewStyle } from "react-native";

export const dragListProps: { style: ViewStyle; autoscrollSpeed?: number } = {
  // A browser measures rows less the scrolling of any positioned or transformed parent.
  style: { flex: 1, position: "static", transform: "none" },
  // Here a drag starts with a stale scroll offset, which would send the list scrolling by itself.
  autoscrollSpeed: 0,
};
