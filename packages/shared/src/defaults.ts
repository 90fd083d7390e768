import { z } from "zod";

/**
 * A stored value with the schema's default for each field that it lacks, at any depth. It checks
 * nothing, which makes it far quicker than parsing, and a value that lacks nothing is returned as is.
 */
export function filledIn<T>(schema: z.ZodType<T>, stored: unknown): T {
  return fill(schema, stored) as T;
}

function fill(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === undefined) return z.safeParse(schema, undefined).data;
  if (value === null || typeof value !== "object") return value;
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ("innerType" in def) return fill(def.innerType, value);
  if (def.type === "pipe") return fill(def.in, value);
  if (def.type === "union") return z.safeParse(schema, value).data ?? value;
  if (def.type === "array" && Array.isArray(value)) {
    const items = value.map((item) => fill(def.element, item));
    return items.some((item, index) => item !== value[index]) ? items : value;
  }
  if (def.type !== "object") return value;
  let whole = value as Record<string, unknown>;
  for (const field in def.shape) {
    const filled = fill(def.shape[field] as z.core.$ZodType, whole[field]);
    if (filled !== whole[field]) whole = { ...whole, [field]: filled };
  }
  return whole;
}
