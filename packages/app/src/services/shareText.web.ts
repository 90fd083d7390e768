import { copyText } from "./clipboard";

/** Many desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<void> {
  if (!navigator.share) return copyText(text);
  await navigator.share({ text }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
}
