import { setStringAsync } from "expo-clipboard";
import { t } from "../strings/sharing";
import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(t("copied"));
}
