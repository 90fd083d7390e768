import { type FormName, formRef } from "../formLinks";
import type { Answer } from "./query";
import type { Wording } from "./wording";

/** The reply to a command: one line that links to its form. */
export function filled(
  form: FormName,
  summary: string,
  values: Record<string, string | undefined>,
  words: Wording,
): Answer {
  return {
    headline: words.say(
      "I have filled in the form. Nothing is saved until you open it and save:",
      "Tôi đã điền sẵn. Bạn mở ra xem rồi bấm Lưu thì mới được ghi:",
    ),
    items: [{ text: summary, ref: formRef(form, values) }],
  };
}
