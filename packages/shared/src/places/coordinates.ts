import { fold } from "../text";

export interface Point {
  lat: number;
  lng: number;
}

export type PointProblem = "unreadable" | "linkWithoutPoint" | "outOfRange";

const MAX_TYPED_LENGTH = 4000;
const NUMBER = String.raw`-?\d{1,3}\.\d+`;

/** Best first: a Google Maps link has the place after `!3d`, and only the view's centre after `@`. */
const IN_LINKS = [
  `!3d(${NUMBER})!4d(${NUMBER})`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=(?:loc:)?(${NUMBER}),[+ ]?(${NUMBER})`,
  `(?:^geo:|/search/|/place/)(${NUMBER}),[+ ]?(${NUMBER})`,
  `/@(${NUMBER}),(${NUMBER})`,
].map((source) => new RegExp(source));

/** Phones set to Vietnamese copy "21,0285, 105,8542". */
const DECIMALS = /^\+?(-?\d{1,3}[.,]\d+)°? ?[,; ] ?\+?(-?\d{1,3}[.,]\d+)°?$/;
const PART = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const ANGLE = `${PART} ?°? ?(?:${PART} ?['’′] ?)?(?:${PART} ?(?:["”″]|['’′]{2}) ?)?`;
/** In Vietnamese the sides are B(ắc), N(am), Đ(ông) and T(ây), so N alone does not say which. */
const WITH_SIDES = new RegExp(`^${ANGLE}([nsb])[,; ]*${ANGLE}([ewdt])$`);

/** Reads what map apps copy: two decimals, degrees with their sides, or a link that holds a point. */
export function readPoint(text: string): Point | PointProblem {
  if (text.length > MAX_TYPED_LENGTH) return "unreadable";
  const typed = fold(text)
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .replace(/[−–]/g, "-")
    .trim();
  const isLink = /https?:\/\/|^geo:/.test(typed);
  const point = isLink ? fromLink(typed) : fromFigures(typed.replace(/^\( ?| ?\)$/g, ""));
  if (!point) return isLink ? "linkWithoutPoint" : "unreadable";
  return Math.abs(point.lat) > 90 || Math.abs(point.lng) > 180 ? "outOfRange" : point;
}

/** Six decimals are about ten centimetres. */
export function writePoint({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function pointOf({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Point | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

function fromLink(link: string): Point | undefined {
  const text = link.replaceAll("%2c", ",").replace(/%2[0b]/g, " ");
  const match = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : undefined;
}

function fromFigures(text: string): Point | undefined {
  const decimals = DECIMALS.exec(text);
  if (decimals) return { lat: figure(decimals[1]), lng: figure(decimals[2]) };
  const match = WITH_SIDES.exec(text);
  if (!match) return undefined;
  const sides = `${match[4]}${match[8]}`;
  return {
    lat: degrees(match.slice(1, 4)) * (/^s|^n[dt]/.test(sides) ? -1 : 1),
    lng: degrees(match.slice(5, 8)) * (/[wt]$/.test(sides) ? -1 : 1),
  };
}

function degrees([whole, minutes, seconds]: (string | undefined)[]): number {
  return figure(whole) + figure(minutes) / 60 + figure(seconds) / 3600;
}

function figure(text = "0"): number {
  return Number(text.replace(",", "."));
}
