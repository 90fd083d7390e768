import { LIMITS } from "@nhip/shared/api/limits";
import { invalid } from "./refusal";

/** Parses JSON, refusing what is too deep or too long before it is validated. */
export function parseBody(bytes: ArrayBuffer, maxItems: number = LIMITS.batchItems): unknown {
  let body: unknown;
  try {
    body = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw invalid("body", {
      en: "The request body is not valid JSON",
      vi: "Nội dung yêu cầu không phải JSON hợp lệ",
    });
  }
  checkShape(body, [], maxItems);
  return body;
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
