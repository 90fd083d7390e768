import { LocalError } from "../errors";
import type { Disk } from "./disk";

/** Values that belong to the device, not to one user. */
export const DEVICE_TABLE = "device";

/** Raise it with any change to what is stored, and convert older data in `openFormat`. */
export const FORMAT_VERSION = 1;

/** Refuses data from a newer app. On empty storage it runs `onFirstRun`, then marks the format. */
export async function openFormat(disk: Disk, onFirstRun: () => Promise<void>): Promise<void> {
  const version = await disk.get<number>(DEVICE_TABLE, "format");
  if (version === undefined) {
    await onFirstRun();
    await disk.write([{ table: DEVICE_TABLE, id: "format", value: FORMAT_VERSION }]);
  } else if (version > FORMAT_VERSION) {
    throw new LocalError("newerData", disk.device.locale());
  }
}
