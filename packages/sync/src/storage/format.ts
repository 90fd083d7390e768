import { LocalError } from "../errors";
import type { Disk } from "./disk";
import { convertFormat1 } from "./format1/convert";

/** Values that belong to the device, not to one user. */
export const DEVICE_TABLE = "device";

/** Raise it with any change to what is stored, other than a new field with a default or a new table. */
export const FORMAT_VERSION = 2;

/**
 * Refuses data from a newer app, and converts that of an older one. On empty storage it runs
 * `onFirstRun`. The format is marked last, so whatever is cut short starts again at the next launch.
 */
export function openFormat(disk: Disk, onFirstRun: () => Promise<void>): Promise<void> {
  return disk.exclusively("format", async () => {
    const version = await disk.get<number>(DEVICE_TABLE, "format");
    if (version === undefined) {
      if (!(await convertFormat1(disk))) await onFirstRun();
      await disk.write([{ table: DEVICE_TABLE, id: "format", value: FORMAT_VERSION }]);
    } else if (version > FORMAT_VERSION) {
      throw new LocalError("newerData", disk.device.locale());
    }
    // At each launch, in case the one that converted them was killed.
    await disk.device.storage.format1.clear().catch(() => {});
  });
}
