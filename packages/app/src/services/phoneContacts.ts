import { birthdayOf } from "@nhip/shared/people/birthdays";
import { type ContactCard, namesOf } from "@nhip/shared/people/vcards";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { Platform } from "react-native";
import { t } from "../strings/peopleImport";

// Notes are left out: iOS gives them only to apps with an entitlement from Apple.
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.JOB_TITLE,
  ContactField.COMPANY,
  ContactField.ADDRESSES,
  ContactField.PREFIX,
  ContactField.SUFFIX,
  // Each system refuses the other's fields.
  ...(Platform.OS === "ios"
    ? ([ContactField.NICKNAME, ContactField.BIRTHDAY] as const)
    : ([ContactField.EXTRA_NAMES, ContactField.DATES] as const)),
];

/** `wantsMore` is asked when iOS lets the app see only the contacts that the user chose. */
type Reader = (wantsMore: () => Promise<boolean>) => Promise<ContactCard[]>;

/** Undefined where the platform has no address book. */
export const readPhoneContacts: Reader | undefined = async (wantsMore) => {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) throw new Error(t("denied"));
  if (accessPrivileges === "limited" && (await wantsMore())) await Contact.presentAccessPicker();
  return (await Contact.getAllDetails(FIELDS)).map((contact) => {
    const { prefix, fullName, suffix, nickname, extraNames } = contact;
    const [before, after] = [prefix, suffix].map((part) =>
      part && !fullName?.includes(part) ? part : "",
    );
    const others = [
      `${before} ${fullName ?? ""} ${after}`.trim(),
      nickname,
      ...(extraNames ?? []).map(({ name }) => name),
    ];
    const born = contact.birthday ?? contact.dates?.find(({ label }) => label === "birthday")?.date;
    return {
      ...namesOf(
        fullName,
        others.flatMap((name) => name || []),
      ),
      birthday: born && birthdayOf(born.year, born.month, born.day),
      phones: contact.phones?.flatMap(({ number }) => number ?? []) ?? [],
      emails: contact.emails?.flatMap(({ address }) => address ?? []) ?? [],
      title: contact.jobTitle ?? null,
      organization: contact.company ?? null,
      city: contact.addresses?.[0]?.city ?? null,
      note: null,
      tags: [],
    };
  });
};
