import { Table } from "../records/table";
import type { Disk } from "../storage/disk";

export interface NamedValue {
  id: string;
  value: unknown;
}

/** One user's values that stay on this device and out of backups, such as consent. */
export class LocalValues extends Table<NamedValue> {
  constructor(disk: Disk, userId: string) {
    super(disk, `${userId}/values`);
  }

  set(id: string, value: unknown): Promise<void> {
    return this.disk.write([this.put({ id, value })]);
  }
}
