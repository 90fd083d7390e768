import { launchImageLibraryAsync } from "expo-image-picker";
import type { Picked } from "./frame";
import { pickedPhotos } from "./pickers";

/** With `isSquare`, one picture, which the user frames in the system's editor. */
export async function fromGallery(limit: number, isSquare?: boolean): Promise<Picked[]> {
  return pickedPhotos(
    await launchImageLibraryAsync(
      isSquare
        ? { allowsEditing: true, aspect: [1, 1] }
        : { allowsMultipleSelection: true, selectionLimit: limit },
    ),
  );
}
