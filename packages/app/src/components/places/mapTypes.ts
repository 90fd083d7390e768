import type { Point } from "@nhip/shared/places/coordinates";

export interface MapProps {
  point: Point | undefined;
  /** Lets the user set the pin, where the platform's map can. */
  onPick?: (point: Point) => void;
}

export const MAP_HEIGHT = 220;
