import type { Reference } from "./records";

export const FORM_NAMES = ["task", "transaction", "exam", "event", "appointment", "class"] as const;
export type FormName = (typeof FORM_NAMES)[number];

/** The `type` of a reference that is no record yet. Its `id` names a form, and its evidence fills it. */
export const FORM = "form";

export function formRef(form: FormName, values: Record<string, string | undefined>): Reference {
  const evidence = Object.entries(values).flatMap(([field, text]) =>
    text ? [{ field, text }] : [],
  );
  return { type: FORM, id: form, evidence };
}
