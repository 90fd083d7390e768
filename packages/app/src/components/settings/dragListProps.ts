import type { ViewStyle } from "react-native";

export const dragListProps: { style: ViewStyle; autoscrollSpeed?: number } = {
  style: { flex: 1 },
};
