import type { FinderPerson } from "@nhip/shared/finder/types";
import { today$ } from "../clock";
import { companyRecords } from "../records";
import { currentMe } from "../session";

export const WORK_CONTACT_TYPES = ["directory-entries", "prospect-contacts"] as const;
export type WorkContactType = (typeof WORK_CONTACT_TYPES)[number];

/** A colleague or a sales contact. These are searched on the device, and never sent. */
export interface WorkContact extends FinderPerson {
  phone: string | null;
}

interface Listed {
  id: string;
  name: string;
  phone: string | null;
}

const known = new WeakMap<Listed, WorkContact>();

export async function loadWorkContacts(): Promise<Record<WorkContactType, WorkContact[]>> {
  const [colleagues, contacts, companies] = await Promise.all([
    companyRecords("directory-entries").load(),
    companyRecords("prospect-contacts").load(),
    companyRecords("prospect-companies").load(),
  ]);
  const companyById = new Map(companies.map((company) => [company.id, company]));
  const mine = contacts.filter(({ salesOwnerId }) => salesOwnerId === currentMe()?.user.id);
  return {
    "directory-entries": colleagues.map((one) => workContact(one, one.position)),
    "prospect-contacts": mine.map((one) => {
      const company = companyById.get(one.prospectCompanyId ?? "");
      return workContact(one, one.title, company?.name, company?.industry);
    }),
  };
}

/** The same object for the same record, since the finder remembers what it read in each. */
function workContact(
  record: Listed,
  title: string | null,
  organization?: string,
  note?: string | null,
): WorkContact {
  const before = known.get(record);
  if (before && before.organization === organization && before.note === note) return before;
  const { id, name, phone } = record;
  // No closeness or contact is recorded for them, so they meet no condition on either.
  const unrecorded = { closeness: 0, reminderDays: 0, createdAt: today$.peek() };
  const contact = { id, name, phone, title, organization, note, tags: [], ...unrecorded };
  known.set(record, contact);
  return contact;
}
