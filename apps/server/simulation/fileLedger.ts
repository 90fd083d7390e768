import assert from "node:assert/strict";
import type { Attachment } from "@nhip/shared/records/attachment";
import type { Ledger } from "./ledger";
import type { Office, Person } from "./office";
import type { Call, Phone, Reply } from "./phone";
import type { Random } from "./random";
import type { View } from "./verify";

interface PromisedFile {
  file: Attachment;
  editId: string;
  phone: string;
}

const contentOf = ({ name }: Pick<Attachment, "name">): string => `The bytes of ${name}`;

/** Attaches and removes files, and checks that each is on the server whole, refused, or unwanted. */
export class FileLedger {
  private readonly promised: PromisedFile[] = [];
  private readonly accepted = new Map<string, Attachment>();
  private readonly deleted = new Set<string>();
  /** Ids that a user has asked to delete, whatever came of it. */
  private readonly unwanted = new Set<string>();

  constructor(
    private readonly office: Office,
    private readonly ledger: Ledger,
    private readonly random: Random,
  ) {}

  get count(): number {
    return this.accepted.size;
  }

  note({ method, url }: Call, { status, text }: Reply): void {
    const [, type, id = ""] = new URL(url).pathname.split("/").slice(1);
    if (method === "DELETE") this.unwanted.add(id);
    if (type !== "attachments") return;
    assert(status < 500, `${method} ${url} answered ${status}`);
    if (method === "DELETE" && status === 204) this.deleted.add(id);
    if (status === 201) this.accepted.set(JSON.parse(text).id, JSON.parse(text));
  }

  /** Storage may be full, or the app killed halfway. Then the user is told, and nothing is promised. */
  async act(phone: Phone): Promise<void> {
    const { random } = this;
    const { store } = phone;
    const pick = async <T extends { id: string }>(
      loading: Promise<readonly T[]>,
    ): Promise<T | undefined> =>
      random.pick([...(await loading)].sort((a, b) => a.id.localeCompare(b.id)));
    const old = await pick(store.records("attachments").load());
    if (old && random.chance(20))
      return store
        .records("attachments")
        .remove(old.id)
        .catch(() => {});

    const task = await pick(store.records("tasks").load());
    if (!task) return;
    const comment = (await store.records("comments").load()).find(
      ({ taskId, creatorId }) => taskId === task.id && creatorId === store.userId,
    );
    const name = `${random.below(1e9)}.txt`;
    const chosen = {
      name,
      type: "text/plain",
      uri: contentOf({ name }),
      size: contentOf({ name }).length,
    };
    const [file] = await phone.files.attach(task, [chosen], comment?.id).catch(() => []);
    if (!file) return;
    this.promised.push({ file, editId: store.outbox.editsOf(file.id)[0]!.id, phone: phone.name });
    if (random.chance(50)) void phone.sync();
  }

  async verifyServer(everything: View): Promise<void> {
    const { office, ledger } = this;
    const expected = [...this.accepted.values()].filter(
      ({ id, taskId, commentId }) => !this.deleted.has(id) && ledger.exists(commentId ?? taskId),
    );
    const held = await this.filesOf(office.admin, everything);
    assert.deepEqual(
      held.map(({ id }) => id).sort(),
      expected.map(({ id }) => id).sort(),
      "The server's files",
    );
    assert.equal(new Set(held.map(({ name }) => name)).size, held.length, "A file arrived twice");
    for (const file of held) {
      const { text } = await office.attempt(
        office.admin.token,
        "GET",
        `/attachments/${file.id}/content`,
      );
      assert.equal(text, contentOf(file), "A file was altered");
    }
  }

  async verifyPhone(phone: Phone, person: Person, view: View): Promise<void> {
    const { store } = phone;
    const readable = new Map((await this.filesOf(person, view)).map((file) => [file.id, file]));
    for (const file of await store.records("attachments").load()) {
      assert.deepEqual(file, readable.get(file.id), `${phone.name} has a stale file`);
      readable.delete(file.id);
    }
    for (const { taskId } of readable.values()) {
      const isOld = view.get(taskId)?.record.status === "done";
      assert(isOld, `${phone.name} lacks a file`);
    }

    await store.refused.load();
    for (const { file, editId, phone: name } of this.promised) {
      if (name !== phone.name || file.creatorId !== person.userId) continue;
      const isUnwanted = [file.id, file.taskId, file.commentId].some((id) =>
        this.unwanted.has(id!),
      );
      const arrived = this.accepted.get(file.id);
      if (arrived)
        assert.equal(arrived.creatorId, person.userId, "A file was sent as someone else");
      else if (store.refused.get(editId))
        assert.equal(
          phone.fileContents.get(`${person.userId}/${file.id}`),
          contentOf(file),
          "A refused file is gone",
        );
      else assert(isUnwanted || this.ledger.excused.has(editId), `${phone.name} lost a file`);
    }
  }

  private async filesOf(person: Person, view: View): Promise<Attachment[]> {
    const tasks = [...view.values()].filter(({ type }) => type === "tasks");
    const companyIds = new Set(tasks.map(({ record }) => record.companyId!));
    const lists = [...companyIds].map((id) =>
      this.office.list<Attachment>(person, "attachments", id),
    );
    return (await Promise.all(lists)).flat();
  }
}
