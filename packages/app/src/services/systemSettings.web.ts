import { t } from "../strings/settings";
import { showError } from "./toast";

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSystemSettings(): Promise<void> {
  showError(t("allowInBrowser"));
}
