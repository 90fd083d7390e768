import type { Domain } from "@nhip/shared/assistants/records";
import type { Finding } from "@nhip/shared/assistants/replyStyles";
import type { Inquiry } from "../inquiry";
import { FAMILY_TOPICS } from "./family";
import { PERSONAL_TOPICS } from "./personal";
import { Question } from "./question";
import type { Topic } from "./wording";
import { WORK_TOPICS } from "./work";

const TOPICS: Record<Domain, Topic[]> = {
  work: WORK_TOPICS,
  family: FAMILY_TOPICS,
  personal: PERSONAL_TOPICS,
  private: [],
};
const LONGEST_EVERYDAY_QUESTION = 200;

/** What the app's own rules say, or nothing when any part of the question is beyond them. */
export function everydayFinding(text: string, inquiry: Inquiry): Finding | undefined {
  if (text.length > LONGEST_EVERYDAY_QUESTION) return undefined;
  for (const topic of TOPICS[inquiry.domain]) {
    const question = new Question(text);
    const finding = topic(question, inquiry);
    if (finding && question.isUnderstood) return finding;
  }
  return undefined;
}
