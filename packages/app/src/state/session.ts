import { useValue } from "@legendapp/state/react";
import type { Company, User } from "@nhip/shared/api/accounts";
import { type Viewer, viewerOf, workCompanies } from "@nhip/shared/records/viewer";
import type { ApiClient } from "@nhip/sync/api/client";
import type { Profile } from "@nhip/sync/company/profileStore";
import type { Pulled } from "@nhip/sync/company/pull";
import { browserStorage } from "../services/browserStorage";
import { ownServer } from "../services/serverAddress";
import { showError } from "../services/toast";
import { calls, CHOSEN_COMPANY, session } from "./deviceSession";
import { forgetFiles } from "./files/taskFiles";
import { localValue, useLocalValue } from "./localValues";
import { keepInSync, syncNow } from "./syncTriggers";

export { ApiError, UnreachableError } from "@nhip/sync/api/errors";
export { syncNow };

export const session$ = session.state$;

/** Some call has been waiting for more than a second. */
export const slowCall$ = calls.isSlow$;

/** What screens see in the moment between a sign-out and their unmounting. */
const NOBODY: Profile = {
  user: { id: "", name: "", email: null, phone: null, avatarUrl: null, locale: "vi" },
  memberships: [],
  companies: [],
  formerMembers: [],
};

const chosenCompany = localValue<string | null>(CHOSEN_COMPANY, null);

/** Leaves "starting" without waiting for the network. */
export function startSession(): Promise<void> {
  keepInSync();
  return session.start();
}

export function currentMe(): Profile {
  return session$.me.peek() ?? NOBODY;
}

export function useMe(): Profile {
  return useValue(session$.me) ?? NOBODY;
}

export function useUser(): User {
  return useMe().user;
}

/** The companies in which the user holds a role. `useMe().companies` is the whole group. */
export function useCompanies(): Company[] {
  const me = useMe();
  return workCompanies(me);
}

/** The chosen company; undefined for someone who has been removed from all of them. */
export function useCompany(): Company | undefined {
  const companies = useCompanies();
  const chosenId = useLocalValue(chosenCompany).value;
  return companies.find(({ id }) => id === chosenId) ?? companies[0];
}

export function chooseCompany(id: string): void {
  chosenCompany.set(id).catch(showError);
}

/** The user as `can` needs them: in the chosen company, a given one, or (null) the whole group. */
export function useViewer(companyId?: string | null): Viewer {
  const me = useMe();
  const chosen = useCompany();
  const id = companyId === undefined ? (chosen?.id ?? null) : companyId;
  return viewerOf(me, id);
}

/** For calls that work only online. They reject with `ApiError` or `UnreachableError`. */
export function api(): ApiClient {
  return session.signedIn().syncer.api;
}

/** For calls that need no token, such as guides. Undefined until a phone has been given a server. */
export function publicApi(): ApiClient | undefined {
  const address = ownServer ?? session$.address.peek();
  return address ? session.client(address) : undefined;
}

/** The full address of a path on the server, such as an `avatarUrl`. */
export function serverUrl(path: string): string {
  return `${ownServer ?? session$.address.peek()}${path}`;
}

/** Call it after changing the profile, a company or a member. A pull follows by itself. */
export async function refreshMe(): Promise<void> {
  await session.signedIn().syncer.refreshMe();
  void syncNow();
}

export function signOut(): Promise<void> {
  return session.signOut();
}

export function changePassword(current: string, password: string): Promise<void> {
  return session.changePassword(current, password);
}

/** Also erases the user's personal data from this device, so offer a backup first. */
export function deleteAccount(): Promise<void> {
  return erasing(() => session.deleteAccount());
}

export function signOutAndErase(): Promise<void> {
  return erasing(() => session.signOutAndErase());
}

/** Adds what the device keeps of the user outside their records. */
async function erasing(eraseRecords: () => Promise<void>): Promise<void> {
  const { userId } = session.signedIn();
  await eraseRecords();
  browserStorage?.forgetMark(userId);
  await forgetFiles(userId);
}

export function useOnline(): boolean {
  return useValue(calls.isOnline$);
}

/** Told of each page of changes that a pull has stored. Returns the function that unsubscribes. */
export function onPulled(listener: (page: Pulled) => void): () => void {
  return session.reports.pulls.add(listener);
}
