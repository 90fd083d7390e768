import { CHOICE_WORDS, FIELD_WORDS, UNSHOWN_FIELDS } from "@nhip/shared/assistants/sentWords";
import { groupDigits } from "@nhip/shared/money/format";
import { currentLocale } from "../../state/preferences";
import { formatDay, formatWeekday } from "../../ui/format";

const CHOICES = /^(kind|\w+Kind|status|category|every|role|domain|style|stay|review)$/;

function valueText(field: string, value: unknown): string {
  if (value === null || value === undefined) return "";
  if (Array.isArray(value)) return value.map((each) => valueText(field, each)).join("; ");
  if (typeof value === "object") {
    return sentFacts(value)
      .map((fact) => fact.join(": "))
      .join(", ");
  }
  if (field.startsWith("weekday")) return formatWeekday(Number(value));
  if (field === "amountMinor") return groupDigits(Number(value), currentLocale());
  const text = String(value);
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDay(text);
  const isChoice = typeof value === "boolean" || CHOICES.test(field);
  return (isChoice && CHOICE_WORDS[text]?.[currentLocale()]) || text;
}

/** Every filled field of something to be sent, in the user's words. */
export function sentFacts(item: object): [label: string, value: string][] {
  return Object.entries(item)
    .filter(([field]) => !UNSHOWN_FIELDS.includes(field))
    .map(([field, value]): [string, string] => {
      const word = field === "title" && "name" in item ? "jobTitle" : field;
      return [FIELD_WORDS[word]?.[currentLocale()] ?? field, valueText(field, value)];
    })
    .filter(([, value]) => value !== "");
}
