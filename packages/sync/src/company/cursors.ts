import type { SyncType } from "@nhip/shared/api/sync";
import { cacheFolder, type Change, type Disk } from "../storage/disk";

export interface RecordKey {
  type: SyncType;
  id: string;
}

export interface Position {
  cursor: string;
  /** A full pull is under way. */
  isFull: boolean;
}

/**
 * How far each company's pull has come. A full pull brings no removals, so what the phone held
 * when it began is marked stale, and what is still stale when it ends is removed.
 */
export class Cursors {
  private readonly table: string;

  constructor(
    private readonly disk: Disk,
    userId: string,
  ) {
    this.table = `${cacheFolder(userId)}cursors`;
  }

  position(companyId: string): Promise<Position | undefined> {
    return this.disk.get(this.table, companyId);
  }

  move(companyId: string, position: Position | null): Change {
    return { table: this.table, id: companyId, value: position };
  }

  stale(companyId: string): Promise<RecordKey[]> {
    return this.disk.values(`${this.table}/${companyId}`);
  }

  markStale(companyId: string, key: RecordKey, isStale: boolean): Change {
    return { table: `${this.table}/${companyId}`, id: nameOf(key), value: isStale ? key : null };
  }

  /** Makes every company's next pull a full one. */
  forgetAll(): Promise<void> {
    return this.disk.purge(this.table);
  }

  async forget(companyId: string): Promise<Change[]> {
    const marks = (await this.stale(companyId)).map((key) => this.markStale(companyId, key, false));
    return [this.move(companyId, null), ...marks];
  }
}

export function nameOf({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}
