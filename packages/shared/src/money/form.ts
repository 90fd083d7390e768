import { z } from "zod";
import type { Bilingual } from "../locale";
import { type AmountProblem, readAmount } from "../reading/amounts";
import { transactionSchema } from "./records";

const PROBLEMS: Record<AmountProblem, Bilingual> = {
  empty: { en: "Enter an amount", vi: "Hãy nhập số tiền" },
  unreadable: {
    en: "Enter whole đồng, like 1,500,000 or 1500k or 1.5tr",
    vi: "Hãy nhập dạng 1.500.000, 1500k hoặc 1,5tr",
  },
  ambiguous: {
    en: "This can be read in more than one way. Write it like 1.5tr or 1,500,000",
    vi: "Số này hiểu được theo nhiều cách. Hãy ghi rõ, ví dụ 1,5tr hoặc 1.500.000",
  },
  notPositive: { en: "Must be more than 0", vi: "Phải lớn hơn 0" },
  tooLarge: { en: "At most 12 digits", vi: "Tối đa 12 chữ số" },
};

const typedAmount = z.string().transform((text, context) => {
  const amount = readAmount(text);
  if (typeof amount === "number") return amount;
  context.addIssue({ code: "custom", message: PROBLEMS[amount].en, params: PROBLEMS[amount] });
  return z.NEVER;
});

export const transactionForm = transactionSchema
  .pick({ kind: true, category: true, date: true, note: true })
  .extend({ amountMinor: typedAmount });
