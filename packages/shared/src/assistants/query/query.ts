/*
 * A question becomes a typed query, and the app's own rules work out its answer. The built-in
 * reader fills the query, a follow-up changes a part of it, and a model may fill it instead.
 */
import type { Day } from "../../days";
import type { Locale } from "../../locale";
import type { Period } from "../../reading/periods";
import type { PartOfDay } from "../../reading/times";
import type { Finding } from "../replyStyles";
import type { SentRecords } from "../sentRecords";
import type { Term } from "./matching";
import type { Question } from "./question";

export const SUBJECTS = {
  work: ["tasks", "agenda", "meetings", "trips", "projects", "prospects"],
  family: ["day", "classes", "pickups", "exams", "events", "breaks", "appointments", "members"],
  personal: ["spending", "income", "balance", "places", "people", "contactsDue", "contacted"],
} as const;

/** Which of the subject's records. */
export const ONLY = {
  work: [
    "open",
    "todo",
    "doing",
    "done",
    "cancelled",
    "overdue",
    "onTime",
    "due",
    "unassigned",
    "undated",
    "waiting",
    "blocked",
    "important",
    "repeating",
    "won",
    "lost",
  ],
  family: [
    "extra",
    "regular",
    "off",
    "test",
    "term",
    "transfer",
    "birthday",
    "anniversary",
    "memorial",
    "wedding",
    "funeral",
  ],
  personal: ["restaurant", "lodging", "gift"],
} as const;

export const MEASURES = [
  "list",
  "count",
  "most",
  "least",
  "next",
  "last",
  "oldest",
  "progress",
  "compare",
  "average",
] as const;
export const GROUPINGS = ["person", "project", "category", "entry", "day", "month"] as const;

export type AnsweringDomain = keyof typeof SUBJECTS;
export type Subject = (typeof SUBJECTS)[AnsweringDomain][number];
export type Only = (typeof ONLY)[AnsweringDomain][number];

export interface Query {
  subject?: Subject;
  only?: Only;
  measure?: (typeof MEASURES)[number];
  /** What a ranking or an average is taken over. */
  by?: (typeof GROUPINGS)[number];
  /** Names as the records have them, or `me`. */
  who?: string[] | "me";
  projects?: string[];
  /** The words by which the question names records. */
  about?: Term[];
  period?: Period;
  /** The other period of a comparison. */
  versus?: Period;
  part?: PartOfDay;
  /** With no period: what is to come, or what has been, or all time. */
  tense?: "coming" | "past" | "ever";
  /** "Không tính tiền nhà". */
  except?: Term[];
  /** How many of the largest or smallest. */
  limit?: number;
  /** Bounds in đồng. */
  above?: number;
  below?: number;
  /** The question itself, for the people finder. */
  words?: string;
}

/** What one message says, before the earlier ones fill in what it leaves out. */
export interface Reading {
  query: Query;
  /** Words that fit neither the grammar nor any record. */
  unknown: Term[];
  cues: ReadonlySet<string>;
}

export interface Setting {
  records: SentRecords;
  today: Day;
  now: number;
  locale: Locale;
  timeZone: string;
}

export interface Answer extends Finding {
  /** What "he" or "that one" would mean in the next question. */
  focus?: Query;
  /** The records do not hold what was asked. */
  isUnsure?: boolean;
}

/** One domain's assistant, over one request's records. */
export interface Skill {
  /** `earlier` is the subject so far, which settles what a bare name means. */
  read(question: Question, earlier?: Subject): Reading;
  answer(query: Query): Answer | undefined;
}
