import { z } from "zod";
import type { Bilingual } from "../locale";
import { problem } from "../problems";
import { guideBody, screenCode } from "./guides";

export type GuideTexts = Bilingual & { code: string };

/** A language that is left empty has no text of the company's. */
const text = z.string().trim().pipe(z.literal("").or(guideBody.shape.bodyMarkdown));

/** A guide in both languages. A typed code must not overwrite a text that the admin has not seen. */
export function guideForm(otherCodes: readonly string[]): z.ZodType<GuideTexts, GuideTexts> {
  const code = screenCode.refine(
    (typed) => !otherCodes.includes(typed),
    problem({
      en: "This screen has a text already. Open it from the list.",
      vi: "Màn hình này đã có nội dung. Hãy mở từ danh sách để sửa.",
    }),
  );
  return z.object({ code, vi: text, en: text });
}
