import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type Day, deviceDay } from "@nhip/shared/days";
import { followedSubscription } from "@nhip/sync/records/followed";
import { now$ } from "./clock";
import { session } from "./deviceSession";

/** How far the server's clock is ahead of this device's, as last heard. */
export function clockOffset(): number {
  return session.current?.company.profileStore.clockOffset ?? 0;
}

const offset$ = observable(clockOffset());
followedSubscription(
  (listener) => session.current?.company.profileStore.changes.add(listener),
  session.switches.add,
)(() => offset$.set(clockOffset()));

/** Company work is dated by this, so a device whose clock is wrong still agrees with colleagues. */
export const serverNow$ = observable(() => now$.get() + offset$.get());

/** Changes every minute. */
export function useServerNow(): number {
  return useValue(serverNow$);
}

export function serverToday(): Day {
  return deviceDay(serverNow$.get());
}

export function useServerToday(): Day {
  return useValue(serverToday);
}
