import { z } from "zod";
import { day, id, instant, optionalText, text } from "../fields";
import { definePersonal } from "../personal/define";
import { MAX_AMOUNT } from "../reading/amounts";

export const TRANSACTION_KINDS = ["expense", "income"] as const;

export const transactionSchema = z.object({
  id,
  kind: z.enum(TRANSACTION_KINDS),
  /** Whole đồng. */
  amountMinor: z.int().min(1).max(MAX_AMOUNT),
  currency: z.literal("VND").default("VND"),
  category: text(60),
  date: day,
  note: optionalText(2000).default(null),
  /** Orders the entries of one day. */
  createdAt: instant.nullable().default(null),
});

export type Transaction = z.output<typeof transactionSchema>;
export type TransactionKind = Transaction["kind"];

export const transactionDefinition = definePersonal({
  name: "transactions",
  schema: transactionSchema,
});
