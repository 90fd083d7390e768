import { lifeEventDefinition } from "@nhip/shared/events/records";
import {
  classDefinition,
  examDefinition,
  familyMemberDefinition,
  handoverDefinition,
} from "@nhip/shared/family/records";
import { SHARED_KINDS } from "@nhip/sync/household/entries";
import { type HouseholdLink, readHouseholdLink } from "@nhip/sync/household/link";
import type { PersonalData } from "@nhip/sync/personal/personalStore";
import { ADDRESS, type Office, PASSWORD } from "./office";
import { Phone } from "./phone";

// oxlint-disable-next-line typescript/explicit-module-boundary-types -- five long collection types
export function familyOf(phone: Phone) {
  const { personal } = phone.session.signedIn();
  return {
    members: personal.collection(familyMemberDefinition),
    classes: personal.collection(classDefinition),
    exams: personal.collection(examDefinition),
    handovers: personal.collection(handoverDefinition),
    events: personal.collection(lifeEventDefinition),
  };
}

export async function sharedRecords(phone: Phone): Promise<PersonalData> {
  const data = await phone.session.signedIn().personal.readAll(SHARED_KINDS);
  for (const kind in data) data[kind] = [...data[kind]!].sort((a, b) => a.id.localeCompare(b.id));
  return data;
}

export async function signedInPhone(office: Office, name: string, login: string): Promise<Phone> {
  const phone = new Phone(name, office);
  await phone.launch();
  await phone.signIn(login);
  await phone.sync();
  return phone;
}

export async function invitationFrom(phone: Phone): Promise<HouseholdLink> {
  return readHouseholdLink((await phone.household.invite()).url)!;
}

/** Someone with no company, who joins by a link. */
export async function partnerOf(office: Office, inviter: Phone, name: string): Promise<Phone> {
  const { code, key } = await invitationFrom(inviter);
  const phone = new Phone(name, office);
  await phone.launch();
  const body = { code, name, email: `${name}@home.test`, password: PASSWORD };
  await phone.session.enter(ADDRESS, "/household/accounts", body);
  await phone.household.join({ key });
  return phone;
}

/** Twice round, so that the first hears from the last. */
export async function syncAll(...phones: Phone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) {
    if (!(await phone.sync())) throw new Error(phone.session.reports.status$.problem.peek() ?? "");
  }
}
