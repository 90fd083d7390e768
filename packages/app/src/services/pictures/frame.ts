import { t } from "../../strings/photos";

/** More than the 108 million of the largest common phone camera. Each takes four bytes to open. */
const MAX_PIXELS = 120_000_000;

export interface Size {
  width: number;
  height: number;
}

export interface Reduction {
  longestSide: number;
  /** From 0 to 1. */
  quality: number;
  isSquare?: boolean;
}

/** A file as a picker gives it. */
export interface Picked {
  uri: string;
  name: string;
  type: string;
}

export interface Redrawn {
  uri: string;
  type: "image/jpeg" | "image/webp";
}

export class PictureTooLarge extends Error {}

/** Takes the size from the file's header, so that a vast picture is refused before it is decoded. */
export function requireOpenable({ width, height }: Size): void {
  if (width * height > MAX_PIXELS) throw new PictureTooLarge(t("tooManyPixels", { width, height }));
}

/** The part of a picture to keep, and the size to draw it at: reduced, never enlarged. */
export function frameOf(
  whole: Size,
  { longestSide, isSquare }: Reduction,
): { crop: Size & { originX: number; originY: number }; size: Size } {
  const side = Math.min(whole.width, whole.height);
  const { width, height } = isSquare ? { width: side, height: side } : whole;
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((whole.width - width) / 2),
      originY: Math.floor((whole.height - height) / 2),
      width,
      height,
    },
    size: { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 },
  };
}
