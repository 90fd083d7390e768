import type { ViewStyle } from "react-native";

/**
 * In a browser, rows are measured less the scrolling of any positioned or transformed parent, which
 * makes drags land on the wrong row. This keeps the list's scroller from being such a parent.
 */
export const dragListStyle: ViewStyle = { flex: 1, position: "static", transform: "none" };
