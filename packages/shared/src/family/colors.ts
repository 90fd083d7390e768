export interface MemberInks {
  /** For text on any ground, and for solid fills. */
  ink: string;
  soft: string;
}

/** A member stores the light `ink`. Neighbours in this order differ the most. */
export const MEMBER_COLORS = [
  {
    name: "blue",
    light: { ink: "#125bb5", soft: "#dfecfc" },
    dark: { ink: "#7db8ff", soft: "#142840" },
  },
  {
    name: "orange",
    light: { ink: "#a04600", soft: "#fde9d3" },
    dark: { ink: "#ffab5e", soft: "#3a2410" },
  },
  {
    name: "green",
    light: { ink: "#166b3a", soft: "#dbf2e2" },
    dark: { ink: "#6ad492", soft: "#122e1e" },
  },
  {
    name: "pink",
    light: { ink: "#b3175f", soft: "#fde2ee" },
    dark: { ink: "#ff90c0", soft: "#3b1628" },
  },
  {
    name: "teal",
    light: { ink: "#006874", soft: "#d3f1f4" },
    dark: { ink: "#52d6e3", soft: "#0e2e33" },
  },
  {
    name: "purple",
    light: { ink: "#8429b0", soft: "#f1e2fb" },
    dark: { ink: "#d8a0ff", soft: "#2f1a40" },
  },
  {
    name: "olive",
    light: { ink: "#655f00", soft: "#f1efc4" },
    dark: { ink: "#d9d25a", soft: "#2d2b0f" },
  },
  {
    name: "slate",
    light: { ink: "#475464", soft: "#e3e7ec" },
    dark: { ink: "#c0c9d4", soft: "#272c34" },
  },
] as const;

export function memberInks(color: string, scheme: "light" | "dark"): MemberInks {
  const found = MEMBER_COLORS.find(({ light }) => light.ink === color.toLowerCase());
  return (found ?? MEMBER_COLORS[7])[scheme];
}

/** An unused colour, or the least used once all are taken. */
export function freeColor(members: readonly { color: string }[]): string {
  const uses = (ink: string): number => members.filter(({ color }) => color === ink).length;
  return MEMBER_COLORS.map(({ light }): string => light.ink).reduce((best, ink) =>
    uses(ink) < uses(best) ? ink : best,
  );
}
