import type { ReactNode } from "react";
import { Text } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A third of a narrow phone holds a whole word at these sizes, so the grid's text stops there. */
const FACES = {
  subject: { variant: "small", largest: 17, fontWeight: "500" },
  fact: { variant: "label", largest: 15, fontWeight: "600" },
} as const;

interface Props {
  face: keyof typeof FACES;
  color: string;
  struck?: boolean;
  lines?: number;
  children: string;
}

export function BlockText({ face, color, struck, lines, children }: Props): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={[styles.text(face, color), struck && styles.struck]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  text: (face: Props["face"], color: string) => {
    const { variant, largest, fontWeight } = FACES[face];
    const fontSize = Math.min(theme.type[variant].fontSize * Math.max(rt.fontScale, 1), largest);
    const lineHeight = Math.round(fontSize * 1.36);
    return { fontSize, lineHeight, fontWeight, color, flexShrink: 1, paddingHorizontal: 4 };
  },
  struck: { textDecorationLine: "line-through" },
}));
