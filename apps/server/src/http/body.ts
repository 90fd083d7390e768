import { LIMITS } from "@nhip/shared/api/limits";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { invalid, Refusal } from "./refusal";
import type { Route } from "./route";

/** Parses a JSON body, refusing what is too large, too deep or too long before it is validated. */
export async function readBody(c: Context, route: Route): Promise<unknown> {
  const maxSize = route.maxBytes ?? LIMITS.bodyBytes;
  const onError = (): never => {
    throw tooLarge(maxSize);
  };
  // Reading the stream is slow, so it is counted only when the length is not declared.
  const declared = c.req.header("content-length");
  if (declared === undefined) await bodyLimit({ maxSize, onError })(c, async () => {});
  else if (Number(declared) > maxSize) onError();

  const body: unknown = await c.req.raw.json().catch(() => {
    throw invalid("body", {
      en: "The request body is not valid JSON",
      vi: "Nội dung yêu cầu không phải JSON hợp lệ",
    });
  });
  checkShape(body, [], route.maxItems ?? LIMITS.batchItems);
  return body;
}

export function tooLarge(maxBytes: number, field?: string): Refusal {
  const size = `${maxBytes / 1024} KB`;
  const words = { en: `Too large: at most ${size}`, vi: `Dung lượng quá lớn: tối đa ${size}` };
  return new Refusal("too_large", words, field);
}

function checkShape(value: unknown, path: string[], maxItems: number): void {
  if (typeof value !== "object" || value === null) return;
  if (path.length >= LIMITS.nesting) {
    throw invalid(path[0]!, {
      en: `Nested more than ${LIMITS.nesting} levels deep`,
      vi: `Dữ liệu lồng quá ${LIMITS.nesting} cấp`,
    });
  }
  if (Array.isArray(value) && value.length > maxItems) {
    throw invalid(path.join("."), {
      en: `At most ${maxItems} items`,
      vi: `Tối đa ${maxItems} mục`,
    });
  }
  for (const [key, inner] of Object.entries(value)) {
    if (typeof inner === "object") checkShape(inner, [...path, key], maxItems);
  }
}
