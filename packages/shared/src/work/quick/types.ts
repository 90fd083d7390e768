import type { Day } from "../../days";
import type { Named } from "../../reading/names";
import type { Repeat } from "../../records/repeat";

export interface Colleague extends Named {
  userId: string;
}

export interface QuickContext {
  today: Day;
  members: readonly Colleague[];
  /** The one person, or the few, whom the user may assign, if not everyone. */
  onlyAssignee?: string | readonly string[];
}

export interface QuickTask {
  title: string;
  assigneeId?: string;
  due?: Day;
  /** `HH:mm` on the due day. */
  time?: string;
  repeat?: { every: Exclude<Repeat["every"], "year">; weekdays: number[] };
  /** The other cells of a pasted row. */
  description?: string;
}

/** Words that stay in the title because a guess could be wrong, and what they could mean. */
export interface Doubt {
  words: string;
  reason: "nobody" | "several" | "forbidden" | "extra" | "maybePerson" | "maybeDate";
  userIds?: string[];
  day?: Day;
}

/** What the user has settled for one line. Null keeps a reading's words in the title. */
export interface Choices {
  assigneeId?: string | null;
  due?: Day | null;
  time?: null;
  repeat?: null;
  isTask?: boolean;
}

export interface Reading {
  task: QuickTask;
  doubts: Doubt[];
}
