/**
 * A shared family calendar is one encrypted document, so the server sees no record, id or kind.
 *
 * Each device holds all of it. When `/me` names a version that it has not seen, or it has edits, it
 * fetches the document, merges cell by cell (`entries.ts`) and puts the result back, unless someone
 * was quicker. Merging twice does no harm, so a lost reply or a restored server needs nothing more.
 *
 * The key reaches a device in a link's fragment. The device then adds a public key of its own to the
 * document. Whoever finds that a seat listed there has gone makes a new key before writing, and wraps
 * it for each device that stays. The server never sees those public keys, so it cannot forge a change.
 */
import type { LinkReply } from "@nhip/shared/api/accounts";
import type { HouseholdVersion, HouseholdView } from "@nhip/shared/api/household";
import { LIMITS } from "@nhip/shared/api/limits";
import type { BackupCrypto } from "@nhip/shared/backup/file";
import type { Handover } from "@nhip/shared/family/records";
import { ApiError } from "../api/errors";
import { answer, listing } from "../company/answers";
import { exchangeLock } from "../company/syncer";
import { LocalError } from "../errors";
import { Listeners } from "../listeners";
import { PERSONAL_LOCK } from "../personal/personalCollection";
import type { SignedIn } from "../session/session";
import type { Disk } from "../storage/disk";
import {
  type Calendar,
  CALENDAR_FORMAT,
  EMPTY_CALENDAR,
  isCovered,
  mergedDevices,
  seatsOf,
} from "./calendar";
import { Cipher } from "./cipher";
import { Copy } from "./copy";
import { SHARED_KINDS } from "./entries";
import { type Key, labelOf, openCalendar, sealCalendar } from "./keys";
import { type HouseholdLink, linkTo } from "./link";
import { type Sharing, SHARING_ID } from "./state";

/** Six people who all write at once each win a round. */
const MAX_ROUNDS = 8;

export class Household {
  /** Told of pick-ups that someone else has handed over. */
  readonly handovers = new Listeners<Handover[]>();
  /** Told when a shared kind of record changes on this device. */
  readonly edits = new Listeners();
  readonly disk: Disk;
  private readonly cipher: Cipher;
  private mayHaveEdits = true;

  constructor(
    private readonly user: SignedIn,
    crypto: BackupCrypto,
  ) {
    this.disk = user.company.disk;
    this.cipher = new Cipher(crypto);
    for (const kind of SHARED_KINDS) {
      user.personal.collection(kind).subscribe((cause) => {
        if (cause === "load") return;
        this.mayHaveEdits = true;
        this.edits.emit();
      });
    }
  }

  /** Stamps the edits made on this device. It needs no network. */
  async noteEdits(): Promise<void> {
    if (this.mayHaveEdits) await this.absorb(EMPTY_CALENDAR);
  }

  /** Part of a sync, just after `/me`. */
  async exchange(): Promise<void> {
    const { household, householdsOff } = this.user.company.profileStore.profile ?? {};
    const sharing = await this.read();
    if (!sharing) return;
    if (sharing.seatId !== household?.seatId) return this.forget({ isNews: true });
    await this.noteEdits();
    if (householdsOff || (await this.read())?.version === household.version) return;
    await this.catchUp();
  }

  start(): Promise<void> {
    return this.changing(async () => {
      const asked = this.user.syncer.api.post<HouseholdView>("/household");
      const view = await answer(this, asked, listing("seats"));
      if ((await this.read())?.seatId === this.seatIn(view)) return;
      if (view.calendar) throw this.failure("needsLink");
      await this.enter(view, { key: this.cipher.newKey(), keyNumber: 1 }, EMPTY_CALENDAR);
    });
  }

  /** The user's own family records are added to the household's. */
  join({ code, key }: Pick<HouseholdLink, "code" | "key">): Promise<void> {
    return this.changing(async () => {
      // Someone who is in already needs only the key, so a used link serves for their next device.
      const refusal = await (code ? this.user.syncer.api.post("/household/seats", { code }) : null)
        ?.then(() => undefined)
        .catch(tolerate("invalid_code"));
      const view = await this.fetch().catch((error) => Promise.reject(refusal ?? error));
      const { keyNumber = 0, ciphertext = "" } = view.calendar ?? {};
      const calendar = await this.cipher.open(ciphertext, key, labelOf(view.id, keyNumber));
      if (!calendar) throw refusal ?? this.failure("needsLink");
      await this.enter(view, { key, keyNumber }, calendar);
    });
  }

  invite(): Promise<LinkReply> {
    return exchangeLock(this.user.company, async () => {
      const { key } = await this.freshKey();
      const link = await this.user.syncer.api.post<LinkReply>("/household/invitations");
      return { ...link, url: linkTo(link.url, { code: link.code, key }) };
    });
  }

  /** It admits nobody: it gives the key to another device of someone who is in. */
  deviceLink(): Promise<string> {
    return exchangeLock(this.user.company, async () =>
      linkTo(`${this.user.credential.address}/join`, await this.freshKey()),
    );
  }

  /** With the user's own seat, this is leaving. */
  remove(seatId: string): Promise<void> {
    return this.changing(async () => {
      const isOwn = seatId === this.user.company.profileStore.profile?.household?.seatId;
      // The calendar must list a seat for its going to be noticed. Leaving works even when it cannot.
      await this.catchUp().catch((error) => {
        if (!isOwn && !(error instanceof ApiError && error.isRefusal)) throw error;
      });
      await this.user.syncer.api.delete(`/household/seats/${seatId}`).catch(tolerate("not_found"));
      if (isOwn) await this.forget({ isNews: false });
    });
  }

  private async changing(job: () => Promise<void>): Promise<void> {
    await exchangeLock(this.user.company, job);
    await this.user.syncer.sync();
  }

  private async freshKey(): Promise<Key> {
    await this.catchUp();
    const sharing = await this.read();
    if (!sharing || sharing.hitch)
      throw this.failure(sharing?.hitch === "full" ? "full" : "needsLink");
    return sharing;
  }

  private async enter(view: HouseholdView, key: Key, calendar: Calendar): Promise<void> {
    this.requireKnownFormat(calendar);
    const seatId = this.seatIn(view);
    if ((await this.read())?.seatId === seatId) {
      await this.update({ ...key, version: null, hitch: null });
      return;
    }
    await this.forget({ isNews: false });
    const own = await this.cipher.newDeviceKeys();
    await new Copy(this.disk, this.user, seatId).adopt(calendar.entries);
    const devices = { [seatId]: [own.publicKey] };
    const { sharing, news } = this.user.household;
    const first = { seatId, ...key, own, devices, version: null, hitch: null };
    const stale = (await news.readStored()).map(({ id }) => news.erase(id));
    await this.disk.write([...stale, sharing.put({ id: SHARING_ID, ...first })]);
    await this.absorb(EMPTY_CALENDAR);
  }

  private async catchUp(): Promise<void> {
    for (let round = 1; await this.read(); round++) {
      try {
        return await this.mergeWith(await this.fetch());
      } catch (error) {
        if (round === MAX_ROUNDS) throw error;
        tolerate("conflict")(error);
      }
    }
  }

  private async mergeWith(view: HouseholdView): Promise<void> {
    const sharing = (await this.read()) as Sharing;
    if (sharing.seatId !== this.seatIn(view)) return this.forget({ isNews: true });
    const opened = await openCalendar(this.cipher, view, sharing);
    if (!opened) return this.update({ version: view.version, hitch: "locked" });
    const { calendar: theirs, isKeySpent } = opened;
    this.requireKnownFormat(theirs);
    await this.update(opened.key);

    const seats = seatsOf(view, mergedDevices(sharing.devices, theirs.devices));
    const mine = await this.absorb({ ...theirs, devices: seats }, view.version, theirs);
    const gone = Object.keys(mine.devices).filter((id) => mine.devices[id] === null);
    // Someone whom the server lists and the household has removed came back with a restore.
    const returned = view.seats.filter(({ id }) => gone.includes(id) && id !== sharing.seatId);
    if (returned[0] && view.seats[0]?.id === sharing.seatId) {
      await this.user.syncer.api.delete(`/household/seats/${returned[0].id}`);
      return this.mergeWith(await this.fetch());
    }
    if (isCovered(mine, theirs)) return;

    const mustChangeKey = isKeySpent || gone.some((id) => theirs.devices[id] !== null);
    const { keyNumber } = opened.key;
    const key = mustChangeKey
      ? { key: this.cipher.newKey(), keyNumber: keyNumber + 1 }
      : opened.key;
    const calendar = await sealCalendar(this.cipher, view, mine, key, mustChangeKey);
    const body = { version: view.version, calendar };
    if (JSON.stringify(body).length > LIMITS.householdBytes) {
      return this.update({ version: view.version, hitch: "full" });
    }
    const put = this.user.syncer.api.put<HouseholdVersion>("/household/calendar", body);
    const { version } = await answer(this, put, (reply) => typeof reply?.version === "string");
    await this.update(key);
    await this.absorb(EMPTY_CALENDAR, version, mine);
  }

  /** Merges into this device's copy, and notes whether the server's, at `version`, has all of it. */
  private absorb(arrived: Calendar, version?: string, onServer?: Calendar): Promise<Calendar> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const sharing = await this.read();
      if (!sharing) return EMPTY_CALENDAR;
      const copy = new Copy(this.disk, this.user, sharing.seatId);
      const { entries, hasEdits, handovers, changes } = await copy.reconcile(arrived.entries);
      const devices = mergedDevices(sharing.devices, arrived.devices);
      const mine = { format: CALENDAR_FORMAT, devices, entries };
      const { sharing: table, news } = this.user.household;
      const heard = version ? handovers : [];
      const isLevel = version && onServer && isCovered(mine, onServer);
      await this.disk.write([
        ...(hasEdits || version ? [table.put({ ...sharing, devices, version: null })] : []),
        ...heard.map((handover) => news.put({ id: handover.id, handover })),
      ]);
      await copy.save(changes);
      if (isLevel)
        await this.disk.write([table.put({ ...sharing, devices, version, hitch: null })]);
      this.mayHaveEdits = false;
      if (heard.length > 0) this.handovers.emit(heard);
      return mine;
    });
  }

  private update(changes: Partial<Sharing>): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const sharing = await this.read();
      if (sharing)
        await this.disk.write([this.user.household.sharing.put({ ...sharing, ...changes })]);
    });
  }

  /** The family's records stay on this device, as the user's own. */
  private forget({ isNews }: { isNews: boolean }): Promise<void> {
    return this.disk.exclusively(PERSONAL_LOCK, async () => {
      const seatId = (await this.read())?.seatId;
      if (!seatId) return;
      const { sharing, news } = this.user.household;
      await this.disk.write([
        sharing.erase(SHARING_ID),
        ...(isNews ? [news.put({ id: seatId })] : []),
      ]);
      await new Copy(this.disk, this.user, seatId).forget();
    });
  }

  private async read(): Promise<Sharing | undefined> {
    return (await this.user.household.sharing.readStored())[0];
  }

  private fetch(): Promise<HouseholdView> {
    return answer(this, this.user.syncer.api.get<HouseholdView>("/household"), listing("seats"));
  }

  private seatIn({ seats }: HouseholdView): string {
    return seats.find(({ userId }) => userId === this.user.userId)?.id ?? "";
  }

  private requireKnownFormat({ format }: Calendar): void {
    if (format > CALENDAR_FORMAT) throw this.failure("newerCalendar");
  }

  private failure(code: LocalError["code"]): LocalError {
    return new LocalError(code, this.disk.device.locale());
  }
}

function tolerate(code: ApiError["code"]): (error: unknown) => ApiError {
  return (error) => {
    if (error instanceof ApiError && error.code === code) return error;
    throw error;
  };
}
