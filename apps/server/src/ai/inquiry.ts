import type { ChatRequest } from "@nhip/shared/assistants/chat";
import type { Day } from "@nhip/shared/days";
import type { Locale } from "@nhip/shared/locale";
import { dayIn, DEFAULT_TIME_ZONE, startOf } from "@nhip/shared/work/when";

/** A chat request with nothing left unsaid. */
export interface Inquiry extends ChatRequest {
  question: string;
  today: Day;
  now: number;
  locale: Locale;
  timeZone: string;
}

export function toInquiry(
  request: ChatRequest,
  locale: Locale,
  now: number,
  userId?: string,
): Inquiry {
  const tasks = request.records.tasks?.map(({ assigneeId, ...task }) =>
    assigneeId ? { ...task, mine: assigneeId === userId } : task,
  );
  const timeZone = request.timeZone ?? DEFAULT_TIME_ZONE;
  const ownDay = dayIn(now, timeZone);
  const today = request.today ?? ownDay;
  return {
    ...request,
    records: { ...request.records, ...(tasks && { tasks }) },
    question: request.messages.at(-1)?.text ?? "",
    today,
    now: today === ownDay ? now : startOf(today, timeZone),
    locale: request.locale ?? locale,
    timeZone,
  };
}

/** "Find someone" is the Personal assistant with persons alone. */
export function isFindSomeone({ records }: ChatRequest): boolean {
  return Object.keys(records).join() === "persons";
}
