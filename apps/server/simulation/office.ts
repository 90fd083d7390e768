import type { LinkReply, Me, Member, TokenReply } from "@nhip/shared/api/accounts";
import type { Page } from "@nhip/shared/api/sync";
import type { AnyRecord } from "@nhip/shared/records/define";
import type { Role } from "@nhip/shared/records/viewer";
import { createServer } from "../src/server";
import type { Call, Reply } from "./phone";

export const ADDRESS = "https://nhip.test";
export const PASSWORD = "a long password";
const SETUP_CODE = "simulation";

export interface Person {
  userId: string;
  login: string;
  /** A sign-in of the simulation's own, apart from any phone's. */
  token: string;
}

/** The real server, in this process, with a group of two companies and a clock that is set by hand. */
export class Office {
  now = Date.parse("2027-01-06T02:00:00Z");
  server!: Awaited<ReturnType<typeof createServer>>;
  admin!: Person;
  companyIds!: [parent: string, member: string];
  /** Told of every call that the server has answered. */
  onServed: (call: Call, reply: Reply) => void = () => {};

  static async open(database = ":memory:"): Promise<Office> {
    const office = new Office();
    await office.start(database);
    const login = "admin@example.com";
    const body = { code: SETUP_CODE, companyName: "Parent", name: "Admin", email: login };
    office.admin = await office.enter("/setup", login, body);
    const me = await office.ask<Me>(office.admin, "GET", "/me");
    const parentGroupId = me.companies[0]?.id as string;
    const member = await office.ask(office.admin, "POST", "/companies", {
      name: "Member",
      parentGroupId,
    });
    office.companyIds = [parentGroupId, member.id];
    return office;
  }

  async start(database: string): Promise<void> {
    const now = (): number => this.now;
    this.server = await createServer({ database, now, setupCode: SETUP_CODE, fastPasswords: true });
  }

  async serve(call: Call): Promise<Reply> {
    const response = await this.server.fetch(new Request(call.url, call));
    const reply = { status: response.status, text: await response.text() };
    this.onServed(call, reply);
    return reply;
  }

  attempt(token: string, method: string, path: string, body?: object): Promise<Reply> {
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
    return this.serve({
      method,
      url: `${ADDRESS}/api${path}`,
      headers,
      body: JSON.stringify(body),
    });
  }

  async ask<T = AnyRecord>(
    { token }: Pick<Person, "token">,
    method: string,
    path: string,
    body?: object,
  ): Promise<T> {
    const { status, text } = await this.attempt(token, method, path, body);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${text}`);
    return text ? JSON.parse(text) : (undefined as T);
  }

  /** A phone's last request may still be waiting for its turn. */
  async close(): Promise<void> {
    await new Promise(setImmediate);
    await this.server.close();
  }

  /** What a person may read of a resource in a company, by the plain list and not by `/sync`. */
  async list<T = AnyRecord>(person: Person, type: string, companyId: string): Promise<T[]> {
    return (await this.ask<Page<T>>(person, "GET", `/${type}?companyId=${companyId}&limit=5000`))
      .items;
  }

  async hire(login: string, role: Role, companyId = this.companyIds[0]): Promise<Person> {
    const invitation = { companyId, name: login, email: login, role, inDirectory: false };
    const { code } = await this.ask<LinkReply>(this.admin, "POST", "/invitations", invitation);
    return this.enter("/auth/accept", login, { code });
  }

  async membershipOf({ userId }: Person, companyId: string): Promise<Member | undefined> {
    const members = await this.list<Member>(this.admin, "members", companyId);
    return members.find((member) => member.userId === userId);
  }

  private async enter(path: string, login: string, body: object): Promise<Person> {
    const { token } = await this.ask<TokenReply>({ token: "" }, "POST", path, {
      ...body,
      password: PASSWORD,
    });
    const { user } = await this.ask<Me>({ token }, "GET", "/me");
    return { userId: user.id, login, token };
  }
}
