import { StyleSheet } from "react-native-unistyles";
import { TOUCH_TARGET } from "../../../ui/theme";

export const GRID_GAP = 4;

export const blockStyles = StyleSheet.create({
  block: (ground: string, outline?: string) => ({
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
    paddingHorizontal: 1,
    borderRadius: 10,
    borderWidth: 1,
    borderStyle: outline ? "dashed" : "solid",
    borderColor: outline ?? ground,
    backgroundColor: ground,
  }),
  framed: (borderColor: string) => ({ borderColor }),
  withIcon: { paddingLeft: 4, paddingTop: 1 },
});
