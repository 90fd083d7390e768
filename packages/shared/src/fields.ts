import { z } from "zod";
import { problem } from "./problems";
import { withoutInvisible } from "./text";

/** The building blocks of every record. An absent value is `null`, so that a patch can clear it. */

export const id = z.guid();
export const day = z.iso.date();
export const instant = z.iso.datetime({ offset: true });
export const clockTime = z.iso.time({ precision: -1 });

function cleanText(max: number): z.ZodString {
  return z
    .string()
    .normalize("NFC")
    .trim()
    .overwrite((value) => (withoutInvisible(value).trim() ? value : ""))
    .max(max)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      problem({
        en: "Contains a character that cannot be stored",
        vi: "Có ký tự không lưu được",
      }),
    );
}

export function text(max: number): z.ZodString {
  return cleanText(max).min(1);
}

export function optionalText(max: number): z.ZodType<string | null, string | null> {
  return cleanText(max)
    .nullable()
    .transform((value) => value || null);
}

/** For a request's field that has a default: `null` asks for it, as leaving the field out does. */
export function omissible<T>(field: z.ZodType<T>): z.ZodOptional<z.ZodType<T | undefined>> {
  return field
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export const email = text(254).overwrite(withoutInvisible).trim().toLowerCase().check(z.email());

export const optionalEmail = optionalText(254)
  .overwrite((value) => value && withoutInvisible(value).trim())
  .refine(
    (value) => value === null || email.safeParse(value).success,
    problem({ en: "Enter an address like name@example.com", vi: "Hãy nhập dạng ten@congty.vn" }),
  );
