import { filledIn } from "@nhip/shared/defaults";
import type { PersonalDefinition } from "@nhip/shared/personal/define";
import { obtain } from "../maps";
import type { Identified } from "../records/collection";
import type { Disk } from "../storage/disk";
import { PERSONAL_LOCK, PersonalCollection } from "./personalCollection";

/** Records by the name of their definition. */
export type PersonalData = Record<string, readonly Identified[]>;

interface Generations {
  current: number;
  /** What the last restore replaced. */
  previous: number | null;
  /** What the restores before it replaced, latest first. */
  earlier?: number[];
}

const FIRST: Generations = { current: 0, previous: null };
const RECORDS_PER_WRITE = 1000;

/** One user's personal records. A restore writes a new generation of them and flips one pointer. */
export class PersonalStore {
  private readonly collections = new Map<string, PersonalCollection<Identified, unknown>>();
  private readonly pointerTable: string;
  private generations = FIRST;

  static async open(disk: Disk, userId: string): Promise<PersonalStore> {
    const store = new PersonalStore(disk, userId);
    await disk.reread([{ table: store.pointerTable, id: "generations" }]);
    return store;
  }

  private constructor(
    private readonly disk: Disk,
    readonly userId: string,
  ) {
    this.pointerTable = `${userId}/personal`;
    disk.watch<Generations>(this.pointerTable, ([change]) => this.follow(change?.value ?? FIRST));
  }

  collection<T extends Identified, Input>(
    definition: PersonalDefinition<T, Input>,
  ): PersonalCollection<T, Input> {
    const make = () =>
      new PersonalCollection<Identified, unknown>(this.disk, this.folder(), definition);
    return obtain(this.collections, definition.name, make) as unknown as PersonalCollection<
      T,
      Input
    >;
  }

  /** Everything of these kinds, as it stood at one moment. */
  readAll(definitions: readonly PersonalDefinition[]): Promise<PersonalData> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const data: PersonalData = {};
      for (const { name, schema } of definitions) {
        const stored = await this.disk.values(this.folder() + name);
        data[name] = stored.map((record) => filledIn(schema, record));
      }
      return data;
    });
  }

  /** Replaces all personal records with validated ones, in one step that `undoReplace` takes back. */
  replaceAll(
    definitions: readonly PersonalDefinition[],
    data: PersonalData,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const { current, previous, earlier = [] } = this.generations;
      const kept = previous === null ? [] : [previous, ...earlier];
      const next = Math.max(current, ...kept) + 1;
      const changes = definitions.flatMap(({ name }) => {
        const table = this.folder(next) + name;
        return (data[name] ?? []).map((value) => ({ table, id: value.id, value }));
      });
      await this.disk.purge(this.folder(next));
      for (let done = 0; done < changes.length; done += RECORDS_PER_WRITE) {
        onProgress?.(done / changes.length);
        await this.disk.write(changes.slice(done, done + RECORDS_PER_WRITE));
      }
      await this.point({ current: next, previous: current, earlier: kept });
      onProgress?.(1);
    });
  }

  /** Copies in every kind of another store's records, but for the ids that this one has. */
  addFrom(other: PersonalStore): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const keys = await this.disk.keys(other.folder());
      for (const name of new Set(
        keys.map((key) => key.slice(other.folder().length).split(":")[0]),
      )) {
        const table = this.folder() + name;
        const records = await this.disk.values<Identified>(other.folder() + name);
        const changes = records.map((value) => ({ table, id: value.id, value }));
        const isTaken = await this.disk.has(changes);
        await this.disk.write(changes.filter((_, index) => !isTaken[index]));
      }
    });
  }

  /** Where rows of this name lie in the current generation. */
  tableOf(name: string): string {
    return this.folder() + name;
  }

  /** Calls back when `canUndoReplace` may have changed. */
  watchReplaced(listener: () => void): () => void {
    return this.disk.watch(this.pointerTable, listener);
  }

  canUndoReplace(): boolean {
    return this.generations.previous !== null;
  }

  undoReplace(): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const { previous: current, earlier: [previous = null, ...earlier] = [] } = this.generations;
      if (current === null) return;
      const undone = this.folder();
      await this.point({ current, previous, earlier });
      await this.disk.purge(undone);
    });
  }

  /** Erases what restores replaced, so that none can be undone. */
  eraseReplaced(): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const { current } = this.generations;
      await this.point({ current, previous: null });
      const prefix = `${this.pointerTable}/`;
      const keys = await this.disk.keys(prefix);
      for (const stored of new Set(keys.map((key) => parseInt(key.slice(prefix.length))))) {
        if (stored !== current) await this.disk.purge(this.folder(stored));
      }
    });
  }

  private point(generations: Generations): Promise<void> {
    return this.disk.write([{ table: this.pointerTable, id: "generations", value: generations }]);
  }

  private follow(generations: Generations): void {
    const hasMoved = generations.current !== this.generations.current;
    this.generations = generations;
    if (hasMoved) this.collections.forEach((collection) => collection.moveTo(this.folder()));
  }

  private folder(generation = this.generations.current): string {
    return `${this.pointerTable}/${generation}/`;
  }
}
