import { z } from "zod";
import { id, optionalText, text } from "../fields";
import { definePersonal } from "../personal/define";

export const PLACE_CATEGORIES = ["restaurant", "lodging", "gift"] as const;
export const MAX_PLACE_PHOTOS = 6;
/** Android cannot read back a stored value of about twice this length. */
const MAX_PHOTO_LENGTH = 1_000_000;

export const placeSchema = z.object({
  id,
  category: z.enum(PLACE_CATEGORIES),
  name: text(200),
  address: optionalText(500).default(null),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  /** The ids of its photos, which mean the same on every device. */
  photoUris: z.array(id).max(MAX_PLACE_PHOTOS).default([]),
  note: optionalText(2000).default(null),
  providerPlaceId: optionalText(200).default(null),
});

export type Place = z.output<typeof placeSchema>;
export type PlaceCategory = Place["category"];

export const placeDefinition = definePersonal({
  name: "places",
  schema: placeSchema,
});

const photoSchema = z.object({
  id,
  uri: z
    .string()
    .max(MAX_PHOTO_LENGTH)
    .regex(/^data:image\/(jpeg|webp);base64,[A-Za-z0-9+/]+={0,2}$/),
});

export type Photo = z.output<typeof photoSchema>;

/** Records rather than files, so that a restore, its undo and a deleted account cover them too. */
export const photoDefinition = definePersonal({ name: "photos", schema: photoSchema });
