import type { HouseholdView, SealedCalendar } from "@nhip/shared/api/household";
import { type Calendar, EMPTY_CALENDAR } from "./calendar";
import type { Cipher } from "./cipher";
import type { Sharing } from "./state";

export type Key = Pick<Sharing, "key" | "keyNumber">;

export interface Opened {
  key: Key;
  calendar: Calendar;
  /** The server no longer has the key wrapped for the other devices, so a write needs a new one. */
  isKeySpent?: boolean;
}

export function labelOf(householdId: string, keyNumber: number): string {
  return `nhip-household ${householdId} ${keyNumber}`;
}

/**
 * With this device's key, or a newer one wrapped for it; undefined if it has neither. A document
 * under an earlier key, which a restore brought back, counts as empty and is written over.
 */
export async function openCalendar(
  cipher: Cipher,
  { id, calendar: sealed }: HouseholdView,
  { key, keyNumber, own }: Sharing,
): Promise<Opened | undefined> {
  if (!sealed || sealed.keyNumber < keyNumber) {
    return { key: { key, keyNumber }, calendar: EMPTY_CALENDAR, isKeySpent: keyNumber > 1 };
  }
  const label = labelOf(id, sealed.keyNumber);
  for (const wrapped of [undefined, ...sealed.wrappedKeys]) {
    const tried = wrapped ? await cipher.unwrap(wrapped, own, label) : key;
    const calendar = tried && (await cipher.open(sealed.ciphertext, tried, label));
    if (calendar) return { key: { key: tried, keyNumber: sealed.keyNumber }, calendar };
  }
  return undefined;
}

export async function sealCalendar(
  cipher: Cipher,
  view: HouseholdView,
  calendar: Calendar,
  { key, keyNumber }: Key,
  isNewKey: boolean,
): Promise<SealedCalendar> {
  const label = labelOf(view.id, keyNumber);
  const staying = Object.values(calendar.devices).flatMap((keys) => keys ?? []);
  const wrappedKeys = isNewKey
    ? await Promise.all(staying.map((device) => cipher.wrap(key, device, label)))
    : (view.calendar?.wrappedKeys ?? []);
  return { keyNumber, wrappedKeys, ciphertext: await cipher.seal(calendar, key, label) };
}
