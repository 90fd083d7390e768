import { lifeEvents } from "@nhip/app/state/events/records";
import { appointments, classes, exams, familyMembers } from "@nhip/app/state/family/records";
import { transactions } from "@nhip/app/state/money/transactions";
import { people } from "@nhip/app/state/people/records";
import { places } from "@nhip/app/state/places/places";
import { companyRecords, memberRecords } from "@nhip/app/state/records";
import { currentMe } from "@nhip/app/state/session";
import { format } from "date-fns/format";
import { nextDay } from "date-fns/nextDay";

/** Opens a collection's first record, and expects one of its fields on the screen. */
const first =
  (collection, field, paramsOf = ({ id }) => ({ id })) =>
  async () => {
    const record = (await collection.load()).find((one) => one[field]);
    return [{ params: paramsOf(record), shows: record[field] }];
  };

const andBlank = (visits) => async () => [...(await visits()), {}];
const ofMember = first(familyMembers, "name", ({ id }) => ({ memberId: id }));
const lesson = first(classes, "subject", ({ id, weekday }) => ({
  id,
  date: format(nextDay(Date.now(), weekday % 7), "yyyy-MM-dd"),
}));

const PLAIN_RECORDS = {
  "prospect-companies": "name",
  "prospect-contacts": "name",
  needs: "description",
  listings: "title",
  "sales-scripts": "title",
  vehicles: "plate",
  "maintenance-items": "title",
  "handbook-articles": "title",
  "directory-entries": "name",
};

async function plainRecords() {
  const visits = Object.entries(PLAIN_RECORDS).map(([type, field]) =>
    first(companyRecords(type), field, ({ id }) => ({ type, id }))(),
  );
  return (await Promise.all(visits)).flat();
}

const VISITS = {
  "/admin/companies/[id]": first({ load: () => currentMe().companies }, "name"),
  "/admin/members/[id]": first(memberRecords, "name"),
  "/admin/projects/[id]": first(companyRecords("projects"), "name"),
  "/admin/task-types/[id]": first(companyRecords("task-types"), "name"),
  "/admin/teams/[id]": first(companyRecords("teams"), "name"),
  "/assistant/[domain]": () =>
    ["work", "family", "personal", "private"].map((domain) => ({ params: { domain } })),
  "/events/[id]": first(lifeEvents, "personName"),
  "/events/edit": andBlank(first(lifeEvents, "personName")),
  "/family/appointment/[id]": first(appointments, "title"),
  "/family/appointment/edit": andBlank(first(appointments, "title")),
  "/family/class/[id]": lesson,
  "/family/class/edit": andBlank(first(classes, "subject")),
  "/family/class/move": lesson,
  "/family/exam/[id]": first(exams, "subject"),
  "/family/exam/edit": andBlank(first(exams, "subject")),
  "/family/member/[id]": first(familyMembers, "name"),
  "/family/periods": ofMember,
  "/family/term": ofMember,
  "/guide/[code]": () => [{ params: { code: "work" }, shows: "task" }],
  "/money/[id]": first(transactions, "note"),
  "/people/[id]": first(people, "name"),
  "/people/form": andBlank(first(people, "name")),
  "/places/[id]": first(places, "name"),
  "/places/form": andBlank(first(places, "name")),
  "/records/[type]/[id]": plainRecords,
  "/records/[type]/form": plainRecords,
  "/report/tasks": () => [
    { params: { query: JSON.stringify({ companyId: [currentMe().companies[0].id] }) } },
  ],
  "/work/[id]": first(companyRecords("tasks"), "title"),
  "/work/[id]/edit": first(companyRecords("tasks"), "title"),
};

/** The ways in which to open a route, with the demo's records. */
export async function visitsOf(route) {
  if (route in VISITS) return VISITS[route]();
  if (route.includes("[")) throw new Error(`Name a record for ${route} in testing/visits.js`);
  return [{}];
}
