import { expect, test } from "bun:test";
import { me } from "@nhip/shared/api/accounts";
import { report } from "@nhip/shared/api/report";
import { RESOURCE_NAMES, RESOURCES } from "@nhip/shared/records/resources";
import { clientOf } from "../testing/client";
import { startServer } from "../testing/world";
import { addDemoGroup } from "./demo";
import { DEMO_PASSWORD, emailOf, SIGN_INS } from "./group";

test("the demo has a sign-in for each role, and valid records in every module", async () => {
  const server = await startServer({ demo: true, rateLimit: 30 });
  await addDemoGroup(server);
  const clients = [];
  for (const who of SIGN_INS) {
    const body = { login: emailOf(who), password: DEMO_PASSWORD };
    clients.push(
      clientOf(server.fetch, (await clientOf(server.fetch).post("/auth/sign-in", body)).token),
    );
  }
  const profiles = await Promise.all(
    clients.map(async (client) => me.parse(await client.get("/me"))),
  );
  expect(profiles.map(({ memberships }) => memberships[0].role)).toEqual([
    "admin",
    "manager",
    "staff",
    "sales",
    "manager",
  ]);
  expect(profiles[4].memberships[0].scope).toBe("team");
  expect(profiles[0].demo).toBe(true);

  const query = `companyId=${profiles[0].companies[0].id}`;
  for (const type of RESOURCE_NAMES) {
    const records = await clients[0].all(`/${type}?${query}`);
    expect(records).not.toBeEmpty();
    for (const record of records) expect(RESOURCES[type].record.parse(record)).toEqual(record);
  }
  expect(
    report.parse(await clients[0].get(`/reports/progress?${query}`)).total.overdue,
  ).toBeGreaterThan(0);
}, 60_000);
