import type { PresetAvatar } from "@nhip/shared/assistants/records";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

interface Drawing {
  ground: string;
  /** Two layers on a square of 48: a tint behind, and white in front. */
  behind: string;
  front: string;
}

const DRAWINGS: Record<PresetAvatar, Drawing> = {
  lotus: {
    ground: "#b8467e",
    behind: "M24 35C15 36 9 31 8 22c8 0 14 5 16 13Zm0 0c9 1 15-4 16-13-8 0-14 5-16 13Z",
    front: "M24 10c8 8 8 18 0 25-8-7-8-17 0-25Z",
  },
  lantern: {
    ground: "#c4502b",
    behind: "M20 13c-12 3-12 17 0 20h8c12-3 12-17 0-20Z",
    front: "M19 9h10v3H19Zm0 25h10v2h-4v6h-2v-6h-4Zm3-21c-5 5-5 15 0 20h4c5-5 5-15 0-20Z",
  },
  kite: {
    ground: "#2876c4",
    behind: "M27 8l10 13-15 12-5-15Zm-6 25c0 5-4 7-9 5l-1 2c7 3 12-1 12-7Z",
    front: "M27 8l-2 11-8-1Zm-2 11 12 2-15 12Z",
  },
  bamboo: {
    ground: "#2f8552",
    behind: "M25 19c1-6 6-9 13-8-2 6-7 9-13 8Zm1 10c3-4 8-5 13-2-4 4-9 5-13 2Z",
    front: "M17 9h7l-.5 9h-6Zm0 11h7l-.5 9h-6Zm0 11h7l-.5 9h-6Z",
  },
  sun: {
    ground: "#c07a0c",
    behind: "m24 6 4 8 9-3-3 9 8 4-8 4 3 9-9-3-4 8-4-8-9 3 3-9-8-4 8-4-3-9 9 3Z",
    front: "M24 16a8 8 0 1 0 0 16 8 8 0 0 0 0-16Z",
  },
  moon: {
    ground: "#3d3a7c",
    behind: "m33 12 1.5 4 4 1.5-4 1.5-1.5 4-1.5-4-4-1.5 4-1.5Z",
    front: "M22 11a13 13 0 1 0 14 18 12 12 0 0 1-14-18Z",
  },
  wave: {
    ground: "#13828f",
    behind: "M10 31q4-4 7 0t7 0 7 0 7 0v4q-4 4-7 0t-7 0-7 0-7 0Z",
    front: "M10 27c5-1 6-15 17-15 5 0 8 3 8 7-6-3-9 6 3 8Z",
  },
  mountain: {
    ground: "#5b4fd6",
    behind: "m22 33 9-15 9 15Zm11-22a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5Z",
    front: "m8 33 12-21 12 21Z",
  },
};

export function PresetPicture({ preset, size }: { preset: PresetAvatar; size: number }): ReactNode {
  const { ground, behind, front } = DRAWINGS[preset];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={ground} />
      <Path d={behind} fill="#ffffff" opacity={0.55} />
      <Path d={front} fill="#ffffff" />
    </Svg>
  );
}
