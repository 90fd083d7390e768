import { cacheFolder, type Change, type Disk, keyOf } from "../storage/disk";

/**
 * The tables that hold what the server sent. Pulls bring only what has changed, so a row that is lost
 * would stay lost. Each write therefore keeps a checksum of the keys, which tells when to pull anew.
 */
export class Cache {
  readonly folder: string;
  private readonly checksumTable: string;
  private isChecked = false;

  constructor(
    private readonly disk: Disk,
    userId: string,
  ) {
    this.folder = cacheFolder(userId);
    this.checksumTable = `${userId}/checksum`;
    disk.damage.add(() => (this.isChecked = false));
  }

  /** Like the disk's own, for changes of which any are to the cache. */
  write(changes: Change[]): Promise<void> {
    const own = changes.filter(({ table }) => table.startsWith(this.folder));
    const last = [...new Map(own.map((change) => [keyOf(change), change])).values()];
    return this.disk.exclusively(this.folder, async () => {
      const before = await this.disk.has(last);
      let gain = 0;
      last.forEach((change, index) => {
        gain += hashOf(keyOf(change)) * (Number(change.value !== null) - Number(before[index]));
      });
      const checksum = gain === 0 ? [] : [this.storing((await this.stored()) + gain)];
      await this.disk.write([...changes, ...checksum]);
    });
  }

  /** Runs `reload` if rows are missing. It looks once after a launch, and after any damage. */
  async check(reload: () => Promise<void>): Promise<void> {
    if (this.isChecked) return;
    await this.disk.exclusively(this.folder, async () => {
      if ((await this.actual()) === (await this.stored())) return;
      await reload();
      await this.disk.write([this.storing(await this.actual())]);
    });
    this.isChecked = true;
  }

  private async actual(): Promise<number> {
    return (await this.disk.keys(this.folder)).reduce((sum, key) => sum + hashOf(key), 0);
  }

  private async stored(): Promise<number> {
    return (await this.disk.get<number>(this.checksumTable, "cache")) ?? 0;
  }

  private storing(checksum: number): Change {
    return { table: this.checksumTable, id: "cache", value: checksum };
  }
}

/** The end of a key is a random id, so little more is needed. */
function hashOf(key: string): number {
  let hash = key.length;
  for (let at = key.length - 8; at < key.length; at++)
    hash = (hash * 31 + key.charCodeAt(at)) >>> 0;
  return hash;
}
