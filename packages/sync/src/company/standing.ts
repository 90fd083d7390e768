import type { Me } from "@nhip/shared/api/accounts";
import { workCompanies } from "@nhip/shared/records/viewer";
import { DEFAULT_TIME_ZONE } from "@nhip/shared/tasks/when";
import { Listeners } from "../listeners";
import { isSame } from "../records/table";
import type { Change, Disk } from "../storage/disk";

export type Profile = Omit<Me, "now">;

interface Stored {
  profile: Profile;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockOffset: number;
}

/** Less than this is the network's delay, and not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

/** What the server last said of the user, their companies and the time. */
export class Standing {
  readonly changes = new Listeners();
  private readonly place: { table: string; id: string };
  private stored?: Stored;

  constructor(
    private readonly disk: Disk,
    userId: string,
  ) {
    this.place = { table: `${userId}/standing`, id: "me" };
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

  /** The companies whose records the phone holds. */
  companyIds(): string[] {
    return this.profile ? workCompanies(this.profile).map(({ id }) => id) : [];
  }

  timeZoneOf(companyId: string | null): string {
    const company = this.profile?.companies.find(({ id }) => id === companyId);
    return company?.timeZone ?? DEFAULT_TIME_ZONE;
  }

  /** The time by the server's clock. */
  now(): number {
    return this.disk.device.now() + (this.stored?.clockOffset ?? 0);
  }

  /** What to write for a reply that has just come; nothing, if it says nothing new. */
  changesFor({ now, ...profile }: Me): Change[] {
    const clockOffset = Date.parse(now) - this.disk.device.now();
    const isKnown =
      isSame(profile, this.profile) && Math.abs(Date.parse(now) - this.now()) < CLOCK_TOLERANCE_MS;
    return isKnown ? [] : [{ ...this.place, value: { profile, clockOffset } }];
  }
}
