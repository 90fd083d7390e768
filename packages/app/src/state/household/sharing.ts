import type { Household } from "@nhip/sync/household/household";
import { SHARING_ID } from "@nhip/sync/household/state";
import { followedReadonly } from "@nhip/sync/records/followed";
import { session } from "../deviceSession";
import { useFoundRecord } from "../records";
import { useMe } from "../session";

const sharing = followedReadonly(() => session.current?.household.sharing, session.switches.add);

export const householdNews = followedReadonly(
  () => session.current?.household.news,
  session.switches.add,
);

/** "locked" is a device of someone who shares that lacks the key; "paused" is the admin's switch. */
export type SharingState = "loading" | "off" | "paused" | "locked" | "full" | "on";

export function useSharingState(): SharingState {
  const { household, householdsOff } = useMe();
  const { record, status } = useFoundRecord(sharing, SHARING_ID);
  if (!household) return "off";
  if (householdsOff) return "paused";
  if (status === "loading") return "loading";
  return record?.seatId === household.seatId ? (record.hitch ?? "on") : "locked";
}

export async function household(): Promise<Household> {
  return (await import("./engine")).householdOf(session.signedIn());
}

export function dismissNews(id: string): Promise<void> {
  return session.disk.write([session.signedIn().household.news.erase(id)]);
}
