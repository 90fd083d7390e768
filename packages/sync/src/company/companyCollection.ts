import { checkChanges, checkDraft, checkRules, outgoingChanges } from "@nhip/shared/records/edits";
import type { ChangesOf, DraftOf, RecordOf, ResourceName } from "@nhip/shared/records/resources";
import type { Task, TaskChanges } from "@nhip/shared/records/task";
import { withDefaults } from "@nhip/shared/records/withDefaults";
import { expectedOf } from "@nhip/shared/work/series";
import { LocalError } from "../errors";
import type { Collection } from "../records/collection";
import { isSame, Table } from "../records/table";
import { givenFields, valid } from "../records/validate";
import { cacheFolder, type Disk } from "../storage/disk";
import { type Edit, labelOf, type NewEdit, withEdits } from "./edit";
import type { Outbox } from "./outbox";
import type { ProfileStore } from "./profileStore";

export interface CollectionParts {
  disk: Disk;
  userId: string;
  outbox: Outbox;
  profileStore: ProfileStore;
  records(type: "tasks"): { get(id: string): { title: string } | undefined };
}

/** One resource in all the user's companies: confirmed records, with unsent edits laid over them. */
export class CompanyCollection<R extends ResourceName>
  extends Table<RecordOf<R>>
  implements Collection<RecordOf<R>, DraftOf<R>>
{
  constructor(
    private readonly type: R,
    private readonly around: CollectionParts,
  ) {
    const { disk, userId, outbox } = around;
    super(disk, `${cacheFolder(userId)}records/${type}`);
    outbox.changes.add((edits) => {
      const ids = edits.filter((edit) => edit.type === type).map((edit) => edit.recordId);
      this.refresh(ids);
      // Another tab's edit may be to a record that this one has not read.
      const unknown = ids.filter((id) => !this.isKnown(id));
      if (unknown.length > 0) this.reread(unknown).catch(() => {});
    });
  }

  async create(draft: DraftOf<R>): Promise<RecordOf<R>> {
    const [record] = await this.createMany([draft]);
    return record as RecordOf<R>;
  }

  createMany(drafts: readonly DraftOf<R>[]): Promise<RecordOf<R>[]> {
    return this.editing(async () => {
      const { newId, locale } = this.disk.device;
      const planned = drafts.map((draft) => {
        const { id = newId(), ...fields } = valid(checkDraft(this.type, draft, locale()));
        return this.plan("create", id, fields);
      });
      await this.around.outbox.add(planned.map(({ edit }) => edit));
      return planned.map(({ record }) => record);
    });
  }

  update(id: string, changedFields: Partial<RecordOf<R>>): Promise<RecordOf<R>> {
    return this.editing(async () => {
      const locale = this.disk.device.locale();
      const before = await this.find(id);
      if (!before) throw new LocalError("gone", locale);
      const given = givenFields({ ...changedFields, updatedAt: undefined });
      const changes: ChangesOf<R> = valid(checkChanges(this.type, given, locale));
      const fields = outgoingChanges(this.type, before, changes);
      const { edit, record } = this.plan("update", id, fields, before);
      const expected = await this.expecting(edit, before, record);
      const isIdle = isSame(before, { ...record, updatedAt: before.updatedAt });
      if (isIdle && !edit.fields.split) return before;
      await this.around.outbox.add([edit, ...expected]);
      return record;
    });
  }

  remove(id: string): Promise<void> {
    return this.removeMany([id]);
  }

  removeMany(ids: readonly string[]): Promise<void> {
    return this.editing(async () => {
      const records = await Promise.all([...new Set(ids)].map((id) => this.find(id)));
      await this.around.outbox.add(
        records.flatMap((record) => (record ? this.draft("remove", record.id, {}, record) : [])),
      );
    });
  }

  protected override complete(stored: RecordOf<R>): RecordOf<R> {
    return withDefaults(this.type, stored);
  }

  protected override present(id: string, stored?: RecordOf<R>): RecordOf<R> | undefined {
    const edits = this.around.outbox.editsOf(id);
    if (edits.length === 0) return stored;
    const own = edits.filter((edit) => edit.type === this.type);
    return withEdits<R>(stored, own, this.around.userId);
  }

  /** An edit, with the record that it makes once that has passed the rules across fields. */
  private plan(
    kind: Edit["kind"],
    recordId: string,
    fields: object,
    before?: RecordOf<R>,
  ): { edit: NewEdit; record: RecordOf<R> } {
    const edit = this.draft(kind, recordId, fields, before);
    const record = withEdits<R>(before, [edit], this.around.userId) as RecordOf<R>;
    const timeZone = this.around.profileStore.timeZoneOf(record.companyId);
    valid(checkRules(this.type, record, timeZone, this.disk.device.locale()));
    return { edit, record };
  }

  /** Shows the next task of a series, or its edited part, before the server has made it. */
  private async expecting(edit: NewEdit, before: object, after: object): Promise<NewEdit[]> {
    if (this.type !== "tasks") return [];
    const { userId, profileStore } = this.around;
    const timeZone = profileStore.timeZoneOf((before as Task).companyId);
    const { split } = edit.fields as TaskChanges;
    const by = { userId, stamp: edit.stamp };
    const task = expectedOf(before as Task, after as Task, split, by, timeZone);
    if (!task || (await this.find(task.id))) return [];
    return [{ ...this.draft("create", task.id, task), isExpected: true }];
  }

  private draft(
    kind: Edit["kind"],
    recordId: string,
    fields: object,
    before?: RecordOf<R>,
  ): NewEdit {
    const { taskId } = (before ?? fields) as { taskId?: string };
    // Later than all that the user saw, so that a slow clock cannot make their edit lose to it.
    const time = Math.max(
      this.around.profileStore.now(),
      before ? Date.parse(before.updatedAt) + 1 : 0,
    );
    return {
      kind,
      type: this.type,
      recordId,
      fields: { ...fields },
      stamp: new Date(time).toISOString(),
      label: labelOf(before ?? fields),
      taskTitle: taskId && this.around.records("tasks").get(taskId)?.title,
    };
  }

  private editing<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.disk.exclusively("outbox", job);
  }
}
