import { type Device, ONLY_TAB } from "../device";
import { Disk } from "../storage/disk";
import { PhoneStorage } from "../storage/phoneStorage";
import { MemoryKeyValues } from "./memoryKeyValues";

let idsMade = 0;

/** A newly launched app's disk, over what an earlier one left in `keyValues`. */
export function testDisk(keyValues = new MemoryKeyValues(), device?: Partial<Device>): Disk {
  return new Disk({
    storage: new PhoneStorage(keyValues, keyValues, 900),
    tabs: ONLY_TAB,
    newId: () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, "0")}`,
    now: () => Date.parse("2027-01-06T02:00:00Z"),
    locale: () => "en",
    ...device,
  });
}
