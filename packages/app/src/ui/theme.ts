import { type Palette, palettes } from "./palettes";

export const TEXT_SCALES = { normal: 1, large: 1.15, largest: 1.3 };
export type TextSize = keyof typeof TEXT_SCALES;
export type Scheme = keyof typeof palettes;

export const TOUCH_TARGET = 44;
export const GUTTER = 16;
/** The widest that the app grows in a browser window or on a tablet. */
export const COLUMN_WIDTH = 560;

interface Face {
  fontSize: number;
  lineHeight: number;
  fontWeight: "400" | "600" | "700";
}

export type TextVariant =
  | "title"
  | "figure"
  | "heading"
  | "strong"
  | "body"
  | "small"
  | "caption"
  | "label";

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  scale: number;
  type: Record<TextVariant, Face>;
  radius: { control: number; card: number; sheet: number; pill: number };
  shadow: string;
}

export function createTheme(scheme: Scheme, textSize: TextSize): Theme {
  const scale = TEXT_SCALES[textSize];
  // Line heights leave room for stacked Vietnamese accents. Large faces grow half as fast.
  const face = (size: number, fontWeight: Face["fontWeight"]): Face => {
    const fontSize = Math.round(size * (size > 24 ? (1 + scale) / 2 : scale));
    return { fontSize, lineHeight: Math.round(fontSize * 1.36), fontWeight };
  };
  return {
    scheme,
    colors: palettes[scheme],
    scale,
    type: {
      title: face(30, "700"),
      figure: face(28, "700"),
      heading: face(20, "700"),
      strong: face(17, "600"),
      body: face(17, "400"),
      small: face(15, "400"),
      caption: face(13, "400"),
      label: face(13, "600"),
    },
    radius: { control: 12, card: 16, sheet: 24, pill: 999 },
    shadow: `0 6px 24px rgba(10, 10, 20, ${scheme === "dark" ? 0.6 : 0.14})`,
  };
}
