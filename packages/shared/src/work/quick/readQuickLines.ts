import { listLines } from "./lines";
import { previewLines } from "./preview";
import type { QuickContext, QuickTask } from "./types";

/** The tasks in a list, minutes or dictation. Times of day stay in the titles. */
export function readQuickLines(text: string, context: QuickContext): QuickTask[] {
  return previewLines(listLines(text), context, () => ({ time: null }))
    .filter(({ role }) => role === "task")
    .map(({ task }) => task);
}
