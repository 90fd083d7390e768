import assert from "node:assert/strict";
import type { Me, Member } from "@nhip/shared/api/accounts";
import type { Page } from "@nhip/shared/api/sync";
import type { AnyRecord } from "@nhip/shared/records/define";
import { isParting, type Notice } from "@nhip/shared/records/notice";
import type { Task } from "@nhip/shared/records/task";
import { workCompanies } from "@nhip/shared/records/viewer";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { isInWindow } from "@nhip/shared/work/window";
import { SIMULATED, type Simulated } from "./edits";
import type { Ledger } from "./ledger";
import type { Office, Person } from "./office";
import type { Phone } from "./phone";

export type View = Map<string, { type: Simulated; record: AnyRecord }>;

/** All that the server lets a person read. */
export async function viewOf(office: Office, person: Person): Promise<View> {
  const me = await office.ask<Me>(person, "GET", "/me");
  const view: View = new Map();
  for (const type of SIMULATED) {
    const isGroupWide = type === "directory-entries" && me.memberships.length > 0;
    for (const company of isGroupWide ? me.companies : workCompanies(me)) {
      for (const record of await office.list(person, type, company.id)) {
        view.set(record.id, { type, record });
      }
    }
  }
  return view;
}

export function verifyServer(everything: View, ledger: Ledger): void {
  const expectedIds = [...ledger.records.keys()].filter((id) => ledger.exists(id));
  assert.deepEqual([...everything.keys()].sort(), expectedIds.sort(), "The server's records");
  for (const [id, { type, record }] of everything) {
    for (const [field, value] of Object.entries(ledger.records.get(id)?.fields ?? {})) {
      assert.deepEqual(record[field], value, `The server's ${type} ${id} has the wrong ${field}`);
    }
  }
}

/** The phone shows what the server would, except that it may lack what closed long ago. */
export async function verifyPhone(phone: Phone, view: View, office: Office): Promise<void> {
  const held = new Set<string>();
  for (const type of SIMULATED) {
    for (const record of await phone.store.records(type).load()) {
      held.add(record.id);
      assert.deepEqual(
        record,
        view.get(record.id)?.record,
        `${phone.name} has a stale ${type} ${record.id}`,
      );
    }
  }
  for (const [id, { type, record }] of view) {
    const task = type === "tasks" ? record : view.get(String(record.taskId))?.record;
    const isExcused = task && !isInWindow(task as unknown as Task, office.now, DEFAULT_TIME_ZONE);
    assert(held.has(id) || isExcused, `${phone.name} lacks ${type} ${id}`);
  }

  const members = (await phone.store.members.load()).filter(({ inherited }) => !inherited);
  const expected: Member[] = [];
  for (const companyId of phone.store.profileStore.companyIds()) {
    expected.push(...(await office.list<Member>(office.admin, "members", companyId)));
  }
  const roles = (list: readonly Member[]): string[] =>
    list.map(({ id, role, scope, teamId }) => `${id} ${role} ${scope} ${teamId}`).sort();
  assert.deepEqual(roles(members), roles(expected), `${phone.name}'s members`);
}

/** Of the tasks that the user reads, the phone has exactly the server's notices, and none of their own acts. */
export async function verifyNotices(
  phone: Phone,
  person: Person,
  view: View,
  office: Office,
): Promise<void> {
  const { items } = await office.ask<Page<Notice>>(person, "GET", "/notices?limit=5000");
  const held = await phone.store.records("notices").load();
  assert(held.every(({ toId, byId }) => toId === person.userId && byId !== toId));
  const shown = held.filter(({ kind, taskId }) => isParting(kind) || view.has(taskId));
  assert.deepEqual(new Set(shown), new Set(items), `${phone.name}'s notices`);
}

/** Each edit that the user was told was saved reached the server whole, or is listed as refused. */
export async function verifyEdits(phone: Phone, ledger: Ledger): Promise<number> {
  const { userId, outbox, refused } = phone.store;
  assert.equal(outbox.size, 0, `${phone.name} has unsent edits`);
  await refused.load();
  for (const edit of ledger.promised) {
    if (edit.phone !== phone.name || edit.userId !== userId) continue;
    if (ledger.excused.has(edit.editId)) continue;
    const applied = ledger.applied.get(edit.editId);
    const outcome = applied ?? refused.get(edit.editId);
    assert(outcome, `${phone.name} lost an edit to ${edit.recordId}`);
    assert.deepEqual({ ...outcome.fields, ...edit.fields }, outcome.fields, "An edit was altered");
    if (applied) assert.equal(applied.userId, userId, "An edit was sent as someone else");
  }
  return refused.all().length;
}
