import type { ViewStyle } from "react-native";

export const dragListStyle: ViewStyle = { flex: 1 };
