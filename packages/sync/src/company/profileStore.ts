import type { Me } from "@nhip/shared/api/accounts";
import { workCompanies } from "@nhip/shared/records/viewer";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/work/when";
import { Listeners } from "../listeners";
import { isSame } from "../records/table";
import { cacheFolder, type Change, type Disk } from "../storage/disk";

export type Profile = Omit<Me, "now">;

interface Stored {
  profile: Profile;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockOffset: number;
}

/** Less than this is the network's delay, and not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

/** What the server last said of the user, their companies and the time. */
export class ProfileStore {
  readonly changes = new Listeners();
  private readonly place: { table: string; id: string };
  private stored?: Stored;
  /** The server's time at the last contact, in epoch milliseconds. */
  heardAt = 0;

  constructor(
    private readonly disk: Disk,
    userId: string,
  ) {
    this.place = { table: `${cacheFolder(userId)}profile`, id: "me" };
    disk.watch<Stored>(this.place.table, ([change]) => {
      this.stored = change?.value ?? undefined;
      this.changes.emit();
    });
  }

  load(): Promise<void> {
    return this.disk.reread([this.place]);
  }

  get profile(): Profile | undefined {
    return this.stored?.profile;
  }

  get clockOffset(): number {
    return this.stored?.clockOffset ?? 0;
  }

  /** The companies whose records the phone holds. */
  companyIds(): string[] {
    return this.profile ? workCompanies(this.profile).map(({ id }) => id) : [];
  }

  timeZoneOf(companyId: string | null): string {
    const company = this.profile?.companies.find(({ id }) => id === companyId);
    return company?.timeZone ?? DEFAULT_TIME_ZONE;
  }

  /** The time by the server's clock. A device clock set back takes it no earlier than the last contact. */
  now(): number {
    return Math.max(this.disk.device.now() + this.clockOffset, this.heardAt);
  }

  /** What to write for a reply that has just come; nothing, if it says nothing new. */
  changesFor({ now, ...profile }: Me): Change[] {
    this.heardAt = Date.parse(now);
    const clockOffset = this.heardAt - this.disk.device.now();
    const drift = Math.abs(clockOffset - this.clockOffset);
    const isKnown = isSame(profile, this.profile) && drift < CLOCK_TOLERANCE_MS;
    return isKnown ? [] : [{ ...this.place, value: { profile, clockOffset } }];
  }
}
