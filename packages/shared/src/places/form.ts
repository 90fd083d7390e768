import { z } from "zod";
import { id } from "../fields";
import type { Bilingual } from "../locale";
import { type PointProblem, readPoint } from "./coordinates";
import { MAX_PLACE_PHOTOS, placeSchema } from "./records";

const PROBLEMS: Record<PointProblem, Bilingual> = {
  unreadable: {
    en: "Enter latitude and longitude, like 21.0285, 105.8542",
    vi: "Hãy nhập vĩ độ và kinh độ, ví dụ 21.0285, 105.8542",
  },
  linkWithoutPoint: {
    en: "This link holds no coordinates. Press and hold the place in your map app, and copy its two numbers",
    vi: "Link này không chứa tọa độ. Hãy nhấn giữ địa điểm trong ứng dụng bản đồ rồi sao chép hai số hiện ra",
  },
  outOfRange: {
    en: "Latitude comes first and is at most 90; longitude is at most 180",
    vi: "Vĩ độ đứng trước và tối đa là 90, kinh độ tối đa là 180",
  },
};

const typedPoint = z.string().transform((text, context) => {
  const point = text.trim() === "" ? { lat: null, lng: null } : readPoint(text);
  if (typeof point !== "string") return point;
  context.addIssue({ code: "custom", message: PROBLEMS[point].en, params: PROBLEMS[point] });
  return z.NEVER;
});

export const placeForm = placeSchema
  .pick({ category: true, name: true, address: true, note: true })
  .extend({
    point: typedPoint,
    /** Only a photo that is not stored yet has its `uri` here. */
    photos: z.array(z.object({ id, uri: z.string().nullable() })).max(MAX_PLACE_PHOTOS),
  });

export type TypedPlace = z.input<typeof placeForm>;
export type PlaceValues = z.output<typeof placeForm>;
