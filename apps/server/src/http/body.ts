import { LIMITS } from "@nhip/shared/api/limits";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "./refusal";
import type { Route } from "./route";

/** Refuses a body that is too large before it is read. */
export async function readBytes(c: Context, route: Route): Promise<ArrayBuffer> {
  const maxSize = route.maxBytes ?? LIMITS.bodyBytes;
  const onError = (): never => {
    throw route.tooLarge?.() ?? tooLarge(maxSize);
  };
  // Reading the stream is slow, so it is counted only when the length is not declared.
  const declared = c.req.header("content-length");
  if (declared === undefined) await bodyLimit({ maxSize, onError })(c, async () => {});
  else if (Number(declared) > maxSize) onError();
  return c.req.raw.arrayBuffer();
}

export function tooLarge(maxBytes: number, field?: string): Refusal {
  const size = `${maxBytes / 1024} KB`;
  const words = { en: `Too large: at most ${size}`, vi: `Dung lượng quá lớn: tối đa ${size}` };
  return new Refusal("too_large", words, field);
}
