import { filledIn } from "@nhip/shared/defaults";
import type { PersonalDefinition, PersonalDraft } from "@nhip/shared/personal/define";
import { check } from "@nhip/shared/problems";
import { LocalError } from "../errors";
import type { Collection, Identified } from "../records/collection";
import { Table } from "../records/table";
import { givenFields, valid } from "../records/validate";
import type { Disk } from "../storage/disk";

export const PERSONAL_LOCK = "personal";

export type Update<T> = readonly [id: string, changedFields: Partial<T>];

/** Creating a record with an id that exists replaces that record. */
export class PersonalCollection<T extends Identified, Input>
  extends Table<T>
  implements Collection<T, PersonalDraft<Input>>
{
  constructor(
    disk: Disk,
    folder: string,
    private readonly definition: PersonalDefinition<T, Input>,
  ) {
    super(disk, folder + definition.name);
  }

  async create(draft: PersonalDraft<Input>): Promise<T> {
    const [record] = await this.createMany([draft]);
    return record as T;
  }

  async createMany(drafts: readonly PersonalDraft<Input>[]): Promise<T[]> {
    const records = drafts.map((draft) =>
      this.validate({ ...draft, id: draft.id ?? this.disk.device.newId() }),
    );
    await this.editing(() => this.disk.write(records.map((record) => this.put(record))));
    return records;
  }

  async update(id: string, changedFields: Partial<T>): Promise<T> {
    const [record] = await this.updateMany([[id, changedFields]]);
    return record as T;
  }

  /** All or none, as `createMany`. */
  updateMany(updates: readonly Update<T>[]): Promise<T[]> {
    return this.editing(async () => {
      const records: T[] = [];
      for (const [id, changedFields] of updates) {
        // From the disk, since another tab may have changed other fields a moment ago.
        const stored = await this.disk.get<T>(this.name, id);
        if (!stored) throw new LocalError("gone", this.disk.device.locale());
        records.push(this.validate({ ...stored, ...givenFields(changedFields), id }));
      }
      await this.disk.write(records.map((record) => this.put(record)));
      return records;
    });
  }

  remove(id: string): Promise<void> {
    return this.removeMany([id]);
  }

  async removeMany(ids: readonly string[]): Promise<void> {
    await this.editing(() => this.disk.write(ids.map((id) => this.erase(id))));
  }

  moveTo(folder: string): void {
    this.switchTo(folder + this.definition.name);
  }

  protected override complete(stored: T): T {
    return filledIn(this.definition.schema, stored);
  }

  private editing<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.disk.exclusively(PERSONAL_LOCK, job);
  }

  private validate(value: unknown): T {
    return valid(check(this.definition.schema, value, this.disk.device.locale()));
  }
}
