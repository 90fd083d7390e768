import { check } from "@nhip/shared/problems";
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  set,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { currentLocale } from "../../state/preferences";
import type { TypedCheck } from "./typedChecks";

/** `Typed` is what the fields hold, and `Valid` what the schema makes of it. */
export type Form<Typed extends FieldValues, Valid = unknown> = UseFormReturn<Typed, unknown, Valid>;

export interface FieldProps<Typed extends FieldValues> {
  // Any schema's output will do, and `Control` is invariant in it.
  // oxlint-disable-next-line typescript/no-explicit-any
  form: Form<Typed, any>;
  name: Path<Typed>;
  label: string;
  hint?: string;
}

/** A form checked by the record's own schema. Read live values with `useWatch`, never `form.watch`. */
export function useRecordForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  initial: NoInfer<DefaultValues<Typed>>,
): Form<Typed, Valid> {
  return useForm<Typed, unknown, Valid>({
    defaultValues: initial,
    resolver(values, _context, { names = [], fields }) {
      const checked = check(schema, values, currentLocale());
      const slips = names.flatMap((field) => {
        const typed: string | null = get(values, field);
        const typedCheck: TypedCheck | undefined = get(fields, `${field}.validate`);
        const message = typed && typed !== get(initial, field) && typedCheck?.(typed);
        return message ? [{ field, message }] : [];
      });
      if (checked.ok && slips.length === 0) return { values: checked.value, errors: {} };
      const errors = {};
      // Reversed, so that a field's first problem is the one that stays.
      for (const { field, message } of [
        ...(checked.ok ? [] : checked.problems),
        ...slips,
      ].reverse()) {
        set(errors, field || "form", { type: "validate", message });
      }
      return { values: {}, errors };
    },
  });
}
