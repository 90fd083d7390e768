import type { ReactNode } from "react";
import { Image, Text, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
  colors?: { ground: string; ink: string };
}

/** Vietnamese people go by the last word of their name. */
export function givenName(name: string): string {
  return name.match(/\p{L}[\p{L}\p{M}]*/gu)?.at(-1) ?? name;
}

export function Avatar({ name, uri, size = 40, colors }: Props): ReactNode {
  if (uri) return <Image aria-hidden source={{ uri }} style={styles.circle(size, "white")} />;
  return (
    <View aria-hidden style={styles.circle(size, colors?.ground)}>
      <Text allowFontScaling={false} style={styles.initial(size, colors?.ink)}>
        {Array.from(givenName(name))[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number, ground: string | undefined) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: ground ?? theme.colors.accentSoft,
  }),
  initial: (size: number, ink: string | undefined) => ({
    fontSize: Math.max(13, size * 0.42),
    fontWeight: "700",
    color: ink ?? theme.colors.accent,
  }),
}));
