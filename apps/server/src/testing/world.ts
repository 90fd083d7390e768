import type { Role } from "@nhip/shared/records/viewer";
import { pino } from "pino";
import { createServer, type Server } from "../server";
import type { ServerOptions } from "../services";
import { type Client, clientOf, type Fetch, type Json } from "./client";
import { afterTest, scratchPostgres } from "./scratch";
import { refusingWalks } from "./walks";

export const PASSWORD = "mật khẩu dài";
export const SETUP = {
  code: "test-code",
  companyName: "Parent",
  name: "Admin",
  email: "admin@example.test",
  password: PASSWORD,
};

/** Wednesday 6 January 2027, 15:00 in Vietnam. */
export const START = Date.parse("2027-01-06T08:00:00Z");

export interface Person extends Client {
  id: string;
  email: string;
}

export interface Group {
  anonymous: Client;
  admin: Person;
  companyId: string;
  /** Invites someone and accepts for them. The default is a new login, in the top company. */
  join(role: Role, companyId?: string, email?: string): Promise<Person>;
  /** A new team with a head and one other member. */
  addDepartment(companyId?: string): Promise<{ teamId: string; head: Person; member: Person }>;
  changeMember(person: Person, changes: object, companyId?: string): Promise<Json>;
  addCompany(name: string): Promise<string>;
  memberId(person: Person, companyId?: string): Promise<string>;
  signIn(login: string, password?: string): Promise<Client>;
  addTask(who: Client, fields?: object): Promise<Json>;
}

export interface World extends Group {
  server: Server;
  clock: { now: number };
}

/** An empty server that is closed when the test ends. */
export async function startServer(options: ServerOptions = {}): Promise<Server> {
  const server = await createServer({
    setupCode: SETUP.code,
    fastPasswords: true,
    log: pino({ level: "error" }),
    rateLimit: Infinity,
    ...options,
    database: options.database ?? (await scratchPostgres()),
  });
  afterTest(server.close);
  return refusingWalks(server);
}

export async function setUpGroup(fetch: Fetch, origin?: string): Promise<Group> {
  const anonymous = clientOf(fetch, undefined, origin);
  const enter = async (path: string, body: object): Promise<Person> => {
    const client = clientOf(fetch, (await anonymous.post(path, body)).token, origin);
    const { user } = await client.get("/me");
    return { ...client, id: user.id, email: user.email };
  };
  const admin = await enter("/setup", SETUP);
  const top: string = (await admin.get("/me")).companies[0].id;
  let joined = 0;
  const group: Group = {
    anonymous,
    admin,
    companyId: top,
    async join(role, companyId = top, email = `${role}${++joined}@example.test`) {
      const { code } = await admin.post("/invitations", {
        companyId,
        name: role,
        email,
        role,
        inDirectory: false,
      });
      return enter("/auth/accept", { code, password: PASSWORD });
    },
    async addDepartment(companyId = top) {
      const { id: teamId } = await admin.post("/teams", { companyId, name: "A team" });
      const head = await group.join("manager", companyId);
      const member = await group.join("staff", companyId);
      await group.changeMember(head, { teamId, scope: "team" }, companyId);
      await group.changeMember(member, { teamId }, companyId);
      return { teamId, head, member };
    },
    changeMember: async (person, changes, companyId) =>
      admin.patch(`/members/${await group.memberId(person, companyId)}`, changes),
    addCompany: async (name) => (await admin.post("/companies", { name, parentGroupId: top })).id,
    async memberId(person, companyId = top) {
      const members = await admin.all(`/members?companyId=${companyId}`);
      return members.find(({ userId }) => userId === person.id).id;
    },
    signIn: (login, password = PASSWORD) => enter("/auth/sign-in", { login, password }),
    addTask: (who, fields) => who.post("/tasks", { companyId: top, title: "A task", ...fields }),
  };
  return group;
}

/** A server with one company and its admin, and a clock that the test sets. */
export async function startWorld(options: ServerOptions = {}): Promise<World> {
  const clock = { now: START };
  const server = await startServer({ now: () => clock.now, ...options });
  return { server, clock, ...(await setUpGroup(server.fetch)) };
}
