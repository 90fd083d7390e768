import { LIMITS } from "@nhip/shared/api/limits";
import { FEW_TASKS, tasksNeeded, within } from "@nhip/shared/assistants/needed";
import { groupBy, sortedBy } from "@nhip/shared/assistants/query/measure";
import type { Domain } from "@nhip/shared/assistants/records";
import { sentPerson } from "@nhip/shared/assistants/sentPerson";
import { type DomainRecords, SENT } from "@nhip/shared/assistants/sentRecords";
import { addDays, addMonths, type Day, startOfMonth } from "@nhip/shared/days";
import { lifeEventDefinition } from "@nhip/shared/events/records";
import { transactionDefinition } from "@nhip/shared/money/records";
import { placeDefinition } from "@nhip/shared/places/records";
import { findPeriods } from "@nhip/shared/reading/periods";
import { tidy } from "@nhip/shared/reading/phrases";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { t } from "../../strings/assistants";
import { formatDay } from "../../ui/format";
import { loadFamily } from "../family/records";
import { people } from "../people/records";
import { currentLocale } from "../preferences";
import { companyRecords, memberRecords, personalRecords } from "../records";
import { currentMe } from "../session";

export interface Gathered<D extends Domain = Domain> {
  records: DomainRecords<D>;
  /** Says which records stay on the phone, if any do. */
  leftOut?: string;
  /** The question may need some of those, so even a built-in answer has to say so. */
  isShort?: boolean;
}

interface Asked {
  today: Day;
  /** The user's latest messages, oldest first. */
  questions: string[];
  timeZone: string | undefined;
}

const CLOSED_TASK_DAYS = 30;
const TRANSACTION_MONTHS = 12;
const DESCRIPTION_LENGTH = 200;
/** The shares of a request's size for the longest list, and for the others. */
const [MOST_BYTES, SOME_BYTES] = [0.7, 0.12].map((share) => share * LIMITS.aiBodyBytes) as [
  number,
  number,
];

/** The first day that the question names, if it names any. */
function earliestDay({ today, questions }: Asked): Day | undefined {
  return findPeriods(tidy(questions.at(-1) ?? ""), today, "past")
    .filter(({ unit }) => unit !== "day")
    .map(({ from }) => from)
    .sort()[0];
}

async function work(asked: Asked): Promise<Gathered<"work">> {
  const { today, questions, timeZone = DEFAULT_TIME_ZONE } = asked;
  const [all, projects, members, companies, contacts, needs] = await Promise.all([
    companyRecords("tasks").load(),
    companyRecords("projects").load(),
    memberRecords.load(),
    companyRecords("prospect-companies").load(),
    companyRecords("prospect-contacts").load(),
    companyRecords("needs").load(),
  ]);
  const me = currentMe()?.user.id ?? "";
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const memberNames = new Map(members.map(({ userId, name }) => [userId, name]));
  const since = [addDays(today, -CLOSED_TASK_DAYS), earliestDay(asked) ?? today].sort()[0] ?? today;
  // A project's progress counts its finished tasks, however old.
  const recent = all.filter(
    (task) => isOpen(task) || task.projectId || (task.completedAt ?? task.updatedAt) >= since,
  );
  const known = recent.map((task) => ({
    ...task,
    description: task.description?.slice(0, DESCRIPTION_LENGTH),
    project: projectNames.get(task.projectId ?? ""),
    assignee: memberNames.get(task.assigneeId),
    mine: task.assigneeId === me || (isEvent(task) && task.participantIds.includes(me)),
  }));
  const needsOf = new Map(groupBy(needs, ({ ownerId }) => ownerId));
  const prospects = [
    ...companies.map((company) => ({ ...company, kind: "company" })),
    ...contacts.map((contact) => ({ ...contact, kind: "contact" })),
  ].map((prospect) =>
    SENT.prospects.parse({
      ...prospect,
      needs: needsOf.get(prospect.id) ?? [],
    }),
  );
  const setting = {
    records: { tasks: known, prospects },
    today,
    timeZone,
    now: Date.now(),
    locale: currentLocale(),
  };
  const needed = known.length > FEW_TASKS ? tasksNeeded(questions, setting) : known;
  const tasks = within(
    needed.map((task) => SENT.tasks.parse(withoutBlanks(task))),
    MOST_BYTES,
  );
  const records = { tasks, prospects: within(prospects, 2 * SOME_BYTES) };
  const isShort = tasks.length < needed.length || records.prospects.length < prospects.length;
  const leftOut =
    tasks.length < all.length || isShort
      ? t(isShort ? "tooMany" : "someTasks", { count: tasks.length, total: all.length })
      : undefined;
  return { records, leftOut, isShort };
}

const withoutBlanks = (record: object): object =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

async function family(): Promise<Gathered<"family">> {
  const { members, classes, exams, appointments = [] } = await loadFamily();
  const records = {
    members: SENT.members.array().parse(members),
    classes: SENT.classes.array().parse(classes),
    exams: SENT.exams.array().parse(exams),
    events: SENT.events.array().parse(await personalRecords(lifeEventDefinition).load()),
    appointments: SENT.appointments.array().parse(appointments),
  };
  return { records };
}

async function personal(asked: Asked): Promise<Gathered<"personal">> {
  const { today } = asked;
  const ledger = personalRecords(transactionDefinition);
  const since =
    [startOfMonth(addMonths(today, -TRANSACTION_MONTHS)), earliestDay(asked) ?? today].sort()[0] ??
    today;
  const all = await ledger.load();
  const entries = sortedBy(
    all.filter(({ date }) => date >= since),
    ({ date }) => date,
  ).reverse();
  const places = SENT.places.array().parse(await personalRecords(placeDefinition).load());
  const persons = (await people.load()).map(sentPerson);
  const records = {
    transactions: within(SENT.transactions.array().parse(entries), 2 * SOME_BYTES),
    places: within(places, SOME_BYTES / 2),
    persons: within(persons, MOST_BYTES - SOME_BYTES),
  };
  const count = Object.values(records).flat().length;
  const total = entries.length + places.length + persons.length;
  if (count !== total) return { records, leftOut: t("tooMany", { count, total }), isShort: true };
  const isCut = entries.length < all.length;
  return {
    records,
    leftOut: isCut ? t("oldTransactions", { date: formatDay(since) }) : undefined,
    isShort: isCut && earliestDay(asked) === undefined,
  };
}

/** The only place where an assistant's records are read. The types keep each to its domain. */
export const GATHER: { [D in Domain]: (asked: Asked) => Promise<Gathered<D>> } = {
  work,
  family,
  personal,
  private: async () => ({ records: {} }),
};
