import { formatVnd } from "@nhip/shared/money/format";
import type { Transaction } from "@nhip/shared/money/records";
import { currentLocale } from "../../state/preferences";

export function signedAmount({ kind, amountMinor }: Transaction): string {
  return `${kind === "income" ? "+" : "−"}${formatVnd(amountMinor, currentLocale())}`;
}
