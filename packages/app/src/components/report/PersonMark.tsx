import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { Avatar } from "../kit/Avatar";

/** A person's initial, in red while they have overdue work. */
export function PersonMark({ name, overdue }: { name: string; overdue: number }): ReactNode {
  const { colors } = useUnistyles().theme;
  const behind = { ground: colors.dangerSoft, ink: colors.danger };
  return <Avatar name={name} size={36} colors={overdue > 0 ? behind : undefined} />;
}
