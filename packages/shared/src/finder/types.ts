import type { Day } from "../days";
import type { Bilingual } from "../locale";

export interface FinderPerson {
  id: string;
  name: string;
  closeness: number;
  reminderDays: number;
  tags: readonly string[];
  title?: string | null;
  organization?: string | null;
  city?: string | null;
  note?: string | null;
  /** A day, or an instant of which only the day is read. */
  lastContactAt?: string | null;
  createdAt?: string | null;
  log?: readonly { date: string; note?: string | null }[] | null;
}

export interface FinderInput {
  people: readonly FinderPerson[];
  /** The user's messages so far, oldest first. The last one is answered. */
  questions: readonly string[];
  today: Day;
}

export type EvidenceField = "name" | "title" | "organization" | "tags" | "city" | "note" | "log";

/** `text` is a piece of the field, exactly as the user wrote it. */
export interface Evidence {
  field: EvidenceField;
  text: string;
}

export interface Match {
  id: string;
  /** Empty when only closeness or time since contact was asked for. */
  evidence: Evidence[];
}

export interface Understood {
  /** The trades looked for, such as "paediatrician" and "bác sĩ nhi". */
  trades: Bilingual[];
  /** A name, or other words that were looked for as they stand. */
  words: string | null;
  /** Phrases that can follow the trade: "in Hà Nội", "close to you". */
  conditions: Bilingual[];
  /** The last question narrowed the one before it. */
  isFollowUp: boolean;
}

export interface FinderResult {
  /** Best first. Empty when nobody fits. */
  matches: Match[];
  understood: Understood;
  /** How many people fit the trade or name but fail a condition. */
  ruledOut: number;
}
