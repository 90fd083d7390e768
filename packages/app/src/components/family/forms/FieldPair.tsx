import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Two fields abreast, or one under the other where they would not fit. */
export function FieldPair({
  wide,
  children,
}: {
  wide?: boolean;
  children: ReactNode[];
}): ReactNode {
  return (
    <View style={styles.pair}>
      {children.map((field, index) => (
        <View key={index} style={styles.half(wide ? 170 : 110)}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  half: (width: number) => ({ flexGrow: 1, flexBasis: width * theme.scale }),
}));
