import { z } from "zod";

/** An environment variable that holds a whole number. Its error gives the range. */
export function wholeSetting(min: number, max = Infinity): z.ZodCoercedNumber {
  const range = max === Infinity ? `of ${min} or more` : `from ${min} to ${max}`;
  return z.coerce
    .number({ error: `must be a whole number ${range}` })
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `must be a whole number ${range}`,
    );
}
