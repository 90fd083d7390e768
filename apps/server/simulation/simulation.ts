import assert from "node:assert/strict";
import type { Member } from "@nhip/shared/api/accounts";
import type { AnyRecord } from "@nhip/shared/records/define";
import { MANAGER_SCOPES, ROLES } from "@nhip/shared/records/viewer";
import { InvalidRecordError, LocalError } from "@nhip/sync/errors";
import type { Collection } from "@nhip/sync/records/collection";
import {
  changesOf,
  type Choices,
  draftOf,
  pickType,
  shownOf,
  SIMULATED,
  type Simulated,
} from "./edits";
import { FileLedger } from "./fileLedger";
import { Ledger } from "./ledger";
import { Network, settle } from "./network";
import { Office, type Person } from "./office";
import { Phone } from "./phone";
import { Random } from "./random";
import { verifyEdits, verifyNotices, verifyPhone, verifyServer, type View, viewOf } from "./verify";

const STEPS = 120;
const HOUR = 3_600_000;

export interface Tally {
  edits: number;
  refused: number;
  files: number;
  kills: number;
  lostKeys: number;
}

/** Three phones and four people, with every kind of fault. Throws if a promise is broken. */
export async function simulate(seed: number): Promise<Tally> {
  const office = await Office.open();
  try {
    return await new Simulation(office, seed).run();
  } finally {
    await office.close();
  }
}

class Simulation {
  private readonly random: Random;
  private readonly network: Network;
  private readonly ledger = new Ledger(SIMULATED);
  private readonly files: FileLedger;
  private readonly phones: Phone[];
  private readonly people: Person[] = [];
  private readonly teamIds: string[] = [];
  private readonly oldTaskIds: string[] = [];
  /** Not in every seed: the reload that follows would hide what a pull had missed. */
  private readonly rolesChange: boolean;
  private readonly teamsChange: boolean;
  private readonly losesKeys: boolean;
  private readonly tally: Tally = { edits: 0, refused: 0, files: 0, kills: 0, lostKeys: 0 };

  constructor(
    private readonly office: Office,
    seed: number,
  ) {
    this.random = new Random(seed);
    this.rolesChange = this.random.chance(50);
    this.teamsChange = this.random.chance(50);
    this.losesKeys = this.random.chance(50);
    this.network = new Network(office, this.random);
    this.phones = [0, 1, 2].map((index) => new Phone(`phone ${index} of seed ${seed}`, office));
    this.files = new FileLedger(office, this.ledger, this.random);
    office.onServed = (call, reply) => {
      this.ledger.note(call, reply, office.now);
      this.files.note(call, reply);
    };
  }

  async run(): Promise<Tally> {
    const { random, network } = this;
    await this.arrange();
    const faultPercent = random.pick([0, 5, 20]);
    for (let step = 0; step < STEPS; step++) {
      this.office.now += random.pick([0, 0, 1, 700, 5000, random.chance(5) ? 25 * HOUR : 60_000]);
      const phone = random.pick(this.phones);
      await this.nextEvent(phone)();
      for (let moves = random.below(8); moves >= 0; moves--) {
        await settle();
        if (network.isBusy && moves > 0) await network.advance(faultPercent);
      }
      await this.tend();
    }
    await this.verify();
    return { ...this.tally, files: this.files.count };
  }

  private nextEvent(phone: Phone): () => unknown {
    const { random, office, network } = this;
    const token = phone.session.current?.credential.token;
    const signIn = () => void phone.signIn(random.pick(this.people).login).catch(() => {});
    if (!token) return signIn;
    return random.weighted<() => unknown>([
      [50, () => this.edit(phone)],
      [10, () => this.files.act(phone)],
      [14, () => void phone.sync()],
      [6, () => network.deliverStray()],
      [5, () => (phone.writesUntilKill = 1 + random.below(12))],
      [2, () => phone.launch()],
      [4, () => (phone.isStorageFull = random.chance(35))],
      [3, () => (phone.clockSkew = (random.below(97) - 48) * HOUR)],
      [1, () => office.attempt(token, "POST", "/auth/sign-out", {})],
      [1, signIn],
      [this.rolesChange ? 3 : 0, () => this.changeMembership()],
      [this.teamsChange ? 2 : 0, () => this.changeTeam()],
      [3, () => this.touchOldTask(phone)],
      [2, () => phone.store.records("tasks").load()],
      [this.losesKeys ? 3 : 0, () => this.loseKey(phone)],
    ]);
  }

  private async arrange(): Promise<void> {
    const { office, random } = this;
    const [parent, member] = office.companyIds;
    this.people.push(
      office.admin,
      await office.hire("manager@example.com", "manager", parent),
      await office.hire("sales@example.com", "sales", parent),
      await office.hire("staff@example.com", "staff", random.pick([parent, member])),
    );
    await this.formTeams();
    const completedAt = new Date(office.now - 200 * 24 * HOUR).toISOString();
    for (const { userId } of this.people.slice(1, 3)) {
      const task = { id: random.id(), companyId: parent, title: "Old", assigneeId: userId };
      await office.ask(office.admin, "POST", "/tasks", { ...task, status: "done", completedAt });
      const comment = { id: random.id(), companyId: parent, taskId: task.id, text: "Old" };
      await office.ask(office.admin, "POST", "/comments", comment);
      this.oldTaskIds.push(task.id);
    }
    for (const phone of this.phones) {
      phone.clockSkew = random.pick([0, -3 * HOUR, 3 * HOUR]);
      phone.maxEntries = random.pick([6, 900]);
      await phone.launch();
      await phone.signIn(random.pick(this.people).login);
      phone.carry = this.network.carry;
    }
    await this.tend();
  }

  /** Two teams, of which the manager mostly heads one, and work to review for each member. */
  private async formTeams(): Promise<void> {
    const { office, random, teamIds } = this;
    const {
      admin,
      companyIds: [companyId],
    } = office;
    teamIds.push(random.id(), random.id());
    for (const id of teamIds)
      await office.ask(admin, "POST", "/teams", { id, companyId, name: id });
    const scope = random.chance(70) ? "team" : "company";
    for (const { id, userId } of await office.list<Member>(admin, "members", companyId)) {
      const teamId = teamIds[Number(random.chance(25))];
      await office.ask(admin, "PATCH", `/members/${id}`, { teamId, scope });
      const task = { id: random.id(), companyId, title: "Reviewed", assigneeId: userId };
      await office.ask(admin, "POST", "/tasks", { ...task, needsReview: true });
    }
  }

  /** Restarts killed apps. */
  private async tend(): Promise<void> {
    for (const phone of this.phones) {
      if (!phone.isKilled) continue;
      this.tally.kills++;
      await phone.launch();
      assert.equal(phone.session.state$.failure.peek(), null);
    }
  }

  private async edit(phone: Phone): Promise<void> {
    const { random } = this;
    const { store } = phone;
    const type = pickType(random);
    const records = (of: Simulated) =>
      store.records(of) as unknown as Collection<AnyRecord, object>;
    const seen = (of: Simulated) => [...records(of).all()].sort((a, b) => a.id.localeCompare(b.id));
    const collection = records(type);
    if (random.chance(70)) await collection.load();

    const record = random.chance(65) ? random.pick(seen(type)) : undefined;
    const companyIds = store.profileStore.companyIds();
    const companyId = record?.companyId ?? random.pick([companyIds[0], ...companyIds]);
    const choices: Choices = {
      random,
      userIds: this.people.map(({ userId }) => userId),
      some: (of) => random.pick(seen(of).filter((one) => one.companyId === companyId))?.id,
    };
    const isRemoval = record && random.chance(12);
    const fields = isRemoval
      ? {}
      : record
        ? changesOf(type, record, choices)
        : draftOf(type, choices);
    const idsBefore = phone.ids.length;
    try {
      if (!record) await collection.create({ ...fields, companyId });
      else await (isRemoval ? collection.remove(record.id) : collection.update(record.id, fields));
    } catch (error) {
      assert(error instanceof InvalidRecordError || error instanceof LocalError, error as Error);
      if (!phone.isKilled) phone.ids.slice(idsBefore).forEach((id) => this.ledger.disowned.add(id));
      return;
    }

    const outcome = shownOf(fields, record, store.userId);
    // What the record had already is not sent, and an edit of nothing else is not made.
    if (phone.ids.length === idsBefore) return assert.deepEqual({ ...record, ...outcome }, record);
    const changed = Object.entries(fields).filter(
      ([name, value]) => !Bun.deepEquals(record?.[name], value),
    );
    const [recordId = record?.id, editId] = record
      ? [undefined, phone.ids.at(-1)]
      : phone.ids.slice(-2);
    assert(recordId && editId);
    const shown = collection.get(recordId);
    assert.deepEqual(
      isRemoval ? undefined : { ...shown, ...outcome },
      shown,
      "An edit does not show",
    );
    this.ledger.promised.push({
      editId,
      recordId,
      fields: Object.fromEntries(changed),
      phone: phone.name,
      userId: store.userId,
    });
    this.tally.edits++;
    if (random.chance(50)) void phone.sync();
  }

  /** While the app is closed, any key goes missing or is garbled. An edit under it is lost for good. */
  private async loseKey(phone: Phone): Promise<void> {
    const { random, ledger } = this;
    const keys = [...phone.entries.keys()].filter((key) => !key.startsWith("users:"));
    const key = random.pick(keys);
    if (random.chance(50)) phone.entries.delete(key);
    else phone.entries.set(key, String(phone.entries.get(key)).slice(0, -1));
    const editId = /\/(?:outbox|refused):(.*)/.exec(key)?.[1];
    if (editId) ledger.excused.add(editId);
    this.tally.lostKeys++;
    phone.isStorageFull = false;
    await phone.launch();
    assert.equal(phone.session.state$.failure.peek(), null);
  }

  private async changeMembership(): Promise<void> {
    const { office, random } = this;
    const person = random.pick(this.people.slice(1));
    const companyId = random.pick(office.companyIds);
    const role = random.pick(ROLES);
    const membership = await office.membershipOf(person, companyId);
    const changes = { role, scope: random.pick(MANAGER_SCOPES) };
    if (!membership) await office.hire(person.login, role, companyId);
    else if (random.chance(30))
      await office.ask(office.admin, "DELETE", `/members/${membership.id}`);
    else await office.ask(office.admin, "PATCH", `/members/${membership.id}`, changes);
  }

  private async changeTeam(): Promise<void> {
    const { office, random } = this;
    const [companyId] = office.companyIds;
    const membership = await office.membershipOf(random.pick(this.people), companyId);
    const teamId = random.pick([null, ...this.teamIds]);
    if (membership)
      await office.ask(office.admin, "PATCH", `/members/${membership.id}`, { teamId });
  }

  /** A task from before the phones' window is opened from a search, or changed on the web. */
  private async touchOldTask(phone: Phone): Promise<void> {
    const { office, random } = this;
    const id = random.pick(this.oldTaskIds);
    if (random.chance(50))
      return void phone.session
        .signedIn()
        .syncer.adoptTask(id)
        .catch(() => {});
    const changes = random.pick([{ status: "todo" }, { title: `Old ${random.below(1e9)}` }]);
    await office.attempt(office.admin.token, "PATCH", `/tasks/${id}`, changes);
  }

  /** Ends the faults, lets everyone sync on every phone that they used, and checks the outcome. */
  private async verify(): Promise<void> {
    const { office, network, ledger } = this;
    for (const phone of this.phones) {
      Object.assign(phone, { isStorageFull: false, writesUntilKill: Infinity });
      phone.carry = (call) => office.serve(call);
    }
    for (await settle(); network.isBusy; await settle()) await network.advance(0);

    // A garbled row shows only when it is read, and the app then syncs.
    await this.visitAll(async (phone) => {
      await phone.store.keysWhere(() => false);
      assert(await phone.sync());
    });
    const views = new Map<Person, View>();
    for (const person of this.people) views.set(person, await viewOf(office, person));
    verifyServer(views.get(office.admin) as View, ledger);
    await this.files.verifyServer(views.get(office.admin) as View);
    await this.visitAll(async (phone, person) => {
      // Once from memory, as the faults left it, and once more from the disk alone.
      await verifyPhone(phone, views.get(person) as View, office);
      await phone.launch();
      await verifyPhone(phone, views.get(person) as View, office);
      await verifyNotices(phone, person, views.get(person) as View, office);
      await this.files.verifyPhone(phone, person, views.get(person) as View);
      this.tally.refused += await verifyEdits(phone, ledger);
    });
  }

  private async visitAll(visit: (phone: Phone, person: Person) => Promise<void>): Promise<void> {
    for (const phone of this.phones) {
      const known = (await phone.session.knownUsers.all()).map(({ id }) => id);
      for (const person of this.people.filter(({ userId }) => known.includes(userId))) {
        const isIn = phone.session.current?.userId === person.userId && (await phone.sync());
        if (!isIn) {
          await phone.signIn(person.login);
          assert(await phone.sync(), String(phone.session.reports.status$.problem.peek()));
        }
        await this.tend();
        await visit(phone, person);
      }
    }
  }
}
