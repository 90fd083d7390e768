import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect } from "@playwright/test";
import { addDays, deviceDay, eachDay } from "../../packages/shared/src/days";
import { fallsOn } from "../../packages/shared/src/family/lessons";
import { storedRows } from "./storage";

const PAGES = {
  "/work": ["list", "work", "meeting", "trip"],
  "/family": ["today", "timetable", "exams", "members"],
  "/events": ["upcoming", "search"],
  "/people": ["people", "reminders"],
  "/assistants": ["chats", "settings"],
  "/opportunities": ["companies", "contacts", "needs"],
};
const PLAIN_TYPES = [
  "prospect-companies",
  "prospect-contacts",
  "needs",
  "listings",
  "vehicles",
  "maintenance-items",
  "sales-scripts",
  "handbook-articles",
  "directory-entries",
];

function routes() {
  return readdirSync(join(__dirname, "../../apps/mobile/app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map(
      (file) => `/${file.replaceAll("\\", "/")}`.replace(/\/\(main\)|(\/index)?\.tsx$/g, "") || "/",
    )
    .sort();
}

/** One of the demo's personal records, once the app has stored them. */
export async function personalRecord(page, kind) {
  const find = async () => {
    const key = new RegExp(`/personal/\\d+/${kind}:`);
    const row = Object.entries(await storedRows(page)).find(([name]) => key.test(name));
    return row && JSON.parse(row[1]);
  };
  await expect.poll(find).toBeDefined();
  return find();
}

/** An address for every route file, with the demo's records in place of parameters. */
export async function everyAddress(page, account) {
  const { companyId } = account;
  const shared = async (resource) =>
    (await account.get(`/${resource}?companyId=${companyId}`)).items[0].id;
  const withId = (route, id) => [route.replace("[id]", id)];
  const personal = (kind) => async (route) => withId(route, (await personalRecord(page, kind)).id);
  const company = (resource) => async (route) => withId(route, await shared(resource));
  const withQuery = (query) => async (route) => [`${route}?${await query()}`];
  const child = withQuery(async () => `memberId=${(await personalRecord(page, "members")).id}`);

  const special = {
    "/admin/companies/[id]": (route) => withId(route, companyId),
    "/admin/guides/edit": withQuery(() => "code=home"),
    "/admin/members/[id]": company("members"),
    "/admin/projects/[id]": company("projects"),
    "/admin/task-types/[id]": company("task-types"),
    "/admin/teams/[id]": company("teams"),
    "/assistant/[domain]": () => ["/assistant/work", "/assistant/private"],
    "/events/[id]": personal("events"),
    "/family/appointment/[id]": personal("appointments"),
    "/family/class/[id]": personal("classes"),
    "/family/class/move": withQuery(async () => {
      const session = await personalRecord(page, "classes");
      const first = session.onlyOn ?? session.termStart ?? deviceDay(Date.now());
      return `id=${session.id}&date=${eachDay(first, addDays(first, 14)).find((day) => fallsOn(session, day))}`;
    }),
    "/family/exam/[id]": personal("exams"),
    "/family/member/[id]": personal("members"),
    "/family/periods": child,
    "/family/term": child,
    "/guide/[code]": () => ["/guide/home"],
    "/money/[id]": personal("transactions"),
    "/people/[id]": personal("persons"),
    "/places/[id]": personal("places"),
    "/records/[type]/[id]": () =>
      Promise.all(PLAIN_TYPES.map(async (type) => `/records/${type}/${await shared(type)}`)),
    "/records/[type]/form": () => PLAIN_TYPES.map((type) => `/records/${type}/form`),
    "/report/tasks": withQuery(
      () => `title=Tasks&query=${encodeURIComponent(JSON.stringify({ companyId: [companyId] }))}`,
    ),
    "/work/[id]": company("tasks"),
    "/work/[id]/edit": company("tasks"),
  };

  const addresses = [];
  for (const route of routes()) {
    const pages = PAGES[route]?.map((name) => `${route}?page=${name}`);
    addresses.push(...(pages ?? (await special[route]?.(route)) ?? [route]));
  }
  expect(
    addresses.filter((address) => address.includes("[")),
    "routes that need a sample above",
  ).toEqual([]);
  return addresses;
}
