import { Refusal } from "../http/refusal";
import { type Preview, previewOf, type SheetJob } from "./preview";

export type SheetOutcome = { preview: Preview } | { refusal: Pick<Refusal, "code" | "words"> };

declare const self: Worker;

self.onmessage = ({ data }: MessageEvent<SheetJob>) => {
  try {
    self.postMessage({ preview: previewOf(data) } satisfies SheetOutcome);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    self.postMessage({ refusal: { code: error.code, words: error.words } } satisfies SheetOutcome);
  }
};
