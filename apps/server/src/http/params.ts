import { LIMITS } from "@nhip/shared/api/limits";
import { id } from "@nhip/shared/fields";
import { z } from "zod";

export const companyQuery = z.object({ companyId: id });

export function limitUpTo(max: number): z.ZodType<number> {
  return z.coerce.number().int().min(1).max(max);
}

export const pageQuery = z.object({
  limit: limitUpTo(LIMITS.pageItems).default(LIMITS.defaultPageItems),
  cursor: z
    .string()
    .regex(/^[01]_-?\d{1,15}_\d{1,15}$/)
    .optional(),
});

export function pageOf(item: z.ZodType): z.ZodType {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const flag = z.enum(["true", "false"]).transform((value) => value === "true");

/** One id, or the parameter repeated. */
export const ids = z
  .preprocess((value) => (typeof value === "string" ? [value] : value), z.array(id).min(1).max(100))
  .transform((values) => [...new Set(values)]);

/** A comma-separated list, given back in the order of `options`. */
export function listOf<T extends string>(options: readonly [T, ...T[]]): z.ZodType<T[]> {
  const option = `(${options.join("|")})`;
  return z
    .string()
    .regex(new RegExp(`^${option}(,${option})*$`), {
      error: `Choose from: ${options.join(", ")}`,
    })
    .transform((list) => options.filter((value) => list.split(",").includes(value)));
}
