import { z } from "zod";

type Schema = z.core.$ZodType;
type Filler = (value: unknown) => unknown;

const fillers = new WeakMap<Schema, Filler>();

/**
 * A stored value with the schema's default for each field that it lacks, at any depth. It checks
 * nothing, which makes it far quicker than parsing, and a value that lacks nothing is returned as is.
 */
export function filledIn<T>(schema: z.ZodType<T>, stored: unknown): T {
  return fillerOf(schema)(stored) as T;
}

function fillerOf(schema: Schema): Filler {
  const known = fillers.get(schema);
  if (known) return known;
  const inside = insideFillerOf(schema);
  const filler: Filler = (value) => {
    if (value === undefined) return z.safeParse(schema, undefined).data;
    return value !== null && typeof value === "object" ? inside(value) : value;
  };
  fillers.set(schema, filler);
  return filler;
}

function insideFillerOf(schema: Schema): Filler {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if ("innerType" in def) return fillerOf(def.innerType);
  if (def.type === "pipe") return fillerOf(def.in);
  if (def.type === "union") return (value) => z.safeParse(schema, value).data ?? value;
  if (def.type === "array") {
    const fill = fillerOf(def.element);
    return (value) =>
      Array.isArray(value) && value.some((item) => fill(item) !== item) ? value.map(fill) : value;
  }
  if (def.type !== "object") return (value) => value;
  const fields = Object.keys(def.shape);
  const fills = Object.values(def.shape).map(fillerOf);
  return (value) => {
    let whole = value as Record<string, unknown>;
    for (let at = 0; at < fields.length; at++) {
      const stored = whole[fields[at] as string];
      if (stored === null || (stored !== undefined && typeof stored !== "object")) continue;
      const filled = (fills[at] as Filler)(stored);
      if (filled === stored) continue;
      if (whole === value) whole = { ...whole };
      whole[fields[at] as string] = filled;
    }
    return whole;
  };
}
