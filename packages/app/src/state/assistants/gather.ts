import type { Domain } from "@nhip/shared/assistants/records";
import { sentPerson } from "@nhip/shared/assistants/sentPerson";
import { type DomainRecords, SENT } from "@nhip/shared/assistants/sentRecords";
import { addDays, addMonths, type Day, startOfMonth } from "@nhip/shared/days";
import { lifeEventDefinition } from "@nhip/shared/events/records";
import { transactionDefinition } from "@nhip/shared/money/records";
import { placeDefinition } from "@nhip/shared/places/records";
import { isEvent, isOpen } from "@nhip/shared/work/rules";
import { t } from "../../strings/assistants";
import { formatDay } from "../../ui/format";
import { loadFamily } from "../family/records";
import { people } from "../people/records";
import { companyRecords, memberRecords, personalRecords } from "../records";
import { currentMe } from "../session";

export interface Gathered<D extends Domain = Domain> {
  records: DomainRecords<D>;
  /** Says which records stay on the phone, if any do. */
  leftOut?: string;
}

const CLOSED_TASK_DAYS = 30;
const TRANSACTION_MONTHS = 12;
const DESCRIPTION_LENGTH = 200;

async function work(today: Day): Promise<Gathered<"work">> {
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
  const since = addDays(today, -CLOSED_TASK_DAYS);
  const recent = all.filter(
    (task) => isOpen(task) || (task.completedAt ?? task.updatedAt) >= since,
  );
  const tasks = recent.map((task) =>
    SENT.tasks.parse({
      ...task,
      description: task.description?.slice(0, DESCRIPTION_LENGTH),
      project: projectNames.get(task.projectId ?? ""),
      assignee: memberNames.get(task.assigneeId),
      mine: task.assigneeId === me || (isEvent(task) && task.participantIds.includes(me)),
    }),
  );
  const prospects = [
    ...companies.map((company) => ({ ...company, kind: "company" })),
    ...contacts.map((contact) => ({ ...contact, kind: "contact" })),
  ].map((prospect) =>
    SENT.prospects.parse({
      ...prospect,
      needs: needs.filter(({ ownerId }) => ownerId === prospect.id),
    }),
  );
  const leftOut =
    recent.length < all.length ? t("oldTasks", { count: CLOSED_TASK_DAYS }) : undefined;
  return { records: { tasks, prospects }, leftOut };
}

async function family(): Promise<Gathered<"family">> {
  const { members, classes, exams } = await loadFamily();
  const records = {
    members: SENT.members.array().parse(members),
    classes: SENT.classes.array().parse(classes),
    exams: SENT.exams.array().parse(exams),
    events: SENT.events.array().parse(await personalRecords(lifeEventDefinition).load()),
  };
  return { records };
}

async function personal(today: Day): Promise<Gathered<"personal">> {
  const ledger = personalRecords(transactionDefinition);
  const since = startOfMonth(addMonths(today, -TRANSACTION_MONTHS));
  const all = await ledger.load();
  const entries = all.filter(({ date }) => date >= since);
  const records = {
    transactions: SENT.transactions.array().parse(entries),
    places: SENT.places.array().parse(await personalRecords(placeDefinition).load()),
    persons: (await people.load()).map(sentPerson),
  };
  const isCut = entries.length < all.length;
  return { records, leftOut: isCut ? t("oldTransactions", { date: formatDay(since) }) : undefined };
}

/** The only place where an assistant's records are read. The types keep each to its domain. */
export const GATHER: { [D in Domain]: (today: Day) => Promise<Gathered<D>> } = {
  work,
  family,
  personal,
  private: async () => ({ records: {} }),
};
