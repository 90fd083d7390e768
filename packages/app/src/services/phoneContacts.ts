import type { ContactCard } from "@nhip/shared/people/vcards";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { t } from "../strings/peopleImport";

// Notes are left out: iOS gives them only to apps with an entitlement from Apple.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.JOB_TITLE,
  ContactField.COMPANY,
  ContactField.ADDRESSES,
] as const;

/** `wantsMore` is asked when iOS lets the app see only the contacts that the user chose. */
type Reader = (wantsMore: () => Promise<boolean>) => Promise<ContactCard[]>;

/** Undefined where the platform has no address book. */
export const readPhoneContacts: Reader | undefined = async (wantsMore) => {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) throw new Error(t("denied"));
  if (accessPrivileges === "limited" && (await wantsMore())) await Contact.presentAccessPicker();
  return (await Contact.getAllDetails(FIELDS)).map((contact) => ({
    name: contact.fullName ?? null,
    phones: contact.phones?.flatMap(({ number }) => number ?? []) ?? [],
    emails: contact.emails?.flatMap(({ address }) => address ?? []) ?? [],
    title: contact.jobTitle ?? null,
    organization: contact.company ?? null,
    city: contact.addresses?.[0]?.city ?? null,
    note: null,
    tags: [],
  }));
};
