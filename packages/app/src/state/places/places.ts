import type { PlaceValues } from "@nhip/shared/places/form";
import { photoDefinition, type Place, placeDefinition } from "@nhip/shared/places/records";
import { changedFields } from "@nhip/shared/records/edits";
import { personalRecords } from "../records";

export const places = personalRecords(placeDefinition);
export const placePhotos = personalRecords(photoDefinition);

/** Photos are stored before their place and removed after it, so no place names a missing one. */
export async function savePlace(
  { point, photos, ...rest }: PlaceValues,
  old?: Place,
): Promise<Place> {
  const photoUris = photos.map(({ id }) => id);
  const fields = { ...rest, ...point, photoUris };
  await placePhotos.createMany(photos.flatMap(({ id, uri }) => (uri ? [{ id, uri }] : [])));
  if (!old) return places.create(fields);
  const saved = await places.update(old.id, changedFields(old, fields));
  await placePhotos.removeMany(old.photoUris.filter((id) => !photoUris.includes(id)));
  return saved;
}

export async function removePlace(place: Place): Promise<void> {
  await places.remove(place.id);
  await placePhotos.removeMany(place.photoUris);
}
