import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";
import {
  type ImagePickerResult,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { t } from "../../strings/photos";
import type { Picked } from "./frame";

export function pickedPhotos({ assets }: ImagePickerResult): Picked[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? uri.split("/").at(-1)!,
    type: mimeType ?? "image/jpeg",
  }));
}

export async function fromCamera(): Promise<Picked[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new Error(t("cameraDenied"));
  return pickedPhotos(await launchCameraAsync());
}

export async function fromDocuments(
  options: DocumentPickerOptions = { multiple: true },
): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType || "application/octet-stream",
  }));
}
