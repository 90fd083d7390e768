import type { ApiClient, RawReply } from "../api/client";
import type { Transfer } from "./fileStore";

/** A file may take as long as it needs, so long as it keeps moving. */
const STALL_MS = 60_000;

export interface TransferOptions {
  params?: Record<string, string | null | undefined>;
  onProgress?(fraction: number): void;
  /** Lets the caller end it. */
  controller?: AbortController;
}

/** Sends or fetches a file by the device's own means, with the errors of any other call. */
export function transfer<T>(
  api: ApiClient,
  path: string,
  run: (transfer: Transfer) => Promise<RawReply>,
  { params, onProgress, controller = new AbortController() }: TransferOptions = {},
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function moved(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_MS);
    if (api.isClosed) controller.abort();
    onProgress?.(fraction);
  }
  moved(0);
  return api
    .raw<T>(path, params, (request) =>
      run({ ...request, signal: controller.signal, onProgress: moved }),
    )
    .finally(() => clearTimeout(timer));
}
