import { MEMBER_COLORS } from "@nhip/shared/family/colors";
import { expect, test } from "vitest";
import { palettes } from "./palettes";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(first, second) {
  const [low, high] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const INKS = ["text", "muted", "accent", "success", "warning", "danger"];
const GROUNDS = [
  "canvas",
  "surface",
  "raised",
  "sunken",
  "accentSoft",
  "successSoft",
  "warningSoft",
  "dangerSoft",
];

test.each(["light", "dark"])("%s text keeps a contrast of 4.5 on every ground", (scheme) => {
  const pairs = [
    ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
    ["onAccent", "accent"],
    ["onAccent", "danger"],
  ];
  const colors = palettes[scheme];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});

test.each(["light", "dark"])("%s member colours keep a contrast of 4.5 too", (scheme) => {
  const { canvas, surface, onAccent, text, muted } = palettes[scheme];
  const pairs = MEMBER_COLORS.map((color) => color[scheme]).flatMap(({ ink, soft }) => [
    ...[soft, canvas, surface, onAccent].map((ground) => [ink, ground]),
    [text, soft],
    [muted, soft],
  ]);
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
