import type { Client, Reply } from "./client";

/** Sends a file as the body. `query` holds `taskId`, and may replace the name. */
export function upload(
  who: Client,
  query: Record<string, string>,
  body: Uint8Array | ReadableStream | string = "Some bytes",
  headers?: Record<string, string>,
): Promise<Reply> {
  return who.send(
    "POST",
    `/attachments?${new URLSearchParams({ name: "a.txt", ...query })}`,
    body,
    headers,
  );
}
