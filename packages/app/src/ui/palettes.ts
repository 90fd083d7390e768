const light = {
  canvas: "#f6f6fa",
  surface: "#ffffff",
  /** Floating controls and the chosen segment. */
  raised: "#ffffff",
  /** Tracks, skeletons and idle chips. */
  sunken: "#ebebf2",
  border: "#e0e0e8",
  text: "#1c1c22",
  muted: "#5d5d6a",
  accent: "#5b4fd6",
  accentSoft: "#ebe9fb",
  accentLine: "#b9b3ee",
  onAccent: "#ffffff",
  success: "#16702f",
  successSoft: "#e2f2e6",
  warning: "#855800",
  warningSoft: "#f9efd9",
  danger: "#c01f2b",
  dangerSoft: "#fbe8e9",
  scrim: "rgba(16, 16, 24, 0.36)",
};

export type Palette = typeof light;

const dark: Palette = {
  canvas: "#0b0b0f",
  surface: "#19191f",
  raised: "#2b2b34",
  sunken: "#202027",
  border: "#2c2c35",
  text: "#ececf1",
  muted: "#a3a3b0",
  accent: "#a298ff",
  accentSoft: "#221f3d",
  accentLine: "#4b4394",
  onAccent: "#12102a",
  success: "#56cc68",
  successSoft: "#14291a",
  warning: "#e3ae3c",
  warningSoft: "#2e2410",
  danger: "#ff7b74",
  dangerSoft: "#35181a",
  scrim: "rgba(0, 0, 0, 0.6)",
};

export const palettes = { light, dark };
