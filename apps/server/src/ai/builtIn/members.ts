import type { Inquiry } from "../inquiry";
import type { Question } from "./question";

export interface Members {
  named: string[];
  includes(record: { memberId: string }): boolean;
  /** "An: ", to go before a subject. */
  prefix(record: { memberId: string }): string;
}

export function takeMembers(question: Question, { records }: Inquiry): Members {
  const names = new Map(records.members?.map(({ id, name }) => [id, name]));
  const named = question.takeNames(names.values(), true);
  question.take("kids,children");
  return {
    named,
    includes: ({ memberId }) => named.length === 0 || named.includes(names.get(memberId) ?? ""),
    prefix: ({ memberId }) => (names.has(memberId) ? `${names.get(memberId)}: ` : ""),
  };
}
