import { readVCards } from "@nhip/shared/people/vcards";
import { native } from "../../../../apps/mobile/testing/expoModules";
import { t } from "../strings/peopleImport";
import { readPhoneContacts } from "./phoneContacts";

const { Contact, requestPermissionsAsync } = native.ExpoContactsNext;

test("the address book is read only with permission, and gaps in it become nothing", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(readPhoneContacts()).rejects.toThrow(t("denied"));
  expect(Contact.getAllDetails).not.toHaveBeenCalled();

  requestPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    { fullName: "Hà", phones: [{ number: "0912 345 678" }, {}], addresses: [{ city: "Huế" }] },
    {},
  ]);
  expect(await readPhoneContacts()).toMatchObject([
    { name: "Hà", phones: ["0912 345 678"], city: "Huế" },
    { name: null, phones: [], emails: [], city: null },
  ]);
});

test("a nickname and a birthday come along, in either system's fields", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  const born = { month: 3, day: 8 };
  Contact.getAllDetails.mockResolvedValue([
    { fullName: "Hùng", nickname: "Hùng điện nước", birthday: { ...born, year: 1980 } },
    {
      fullName: "Lê Hà",
      extraNames: [{ name: "kế toán" }],
      dates: [{ label: "birthday", date: born }],
    },
  ]);
  expect(await readPhoneContacts()).toMatchObject([
    { name: "Hùng điện nước", birthday: "1980-03-08" },
    { name: "Lê Hà", otherNames: ["kế toán"], birthday: "1604-03-08" },
  ]);
});

test("with access to only some contacts, the user is told and can share more first", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: "limited" });
  const shared = [{ fullName: "Hà" }];
  Contact.getAllDetails.mockImplementation(async () => shared);
  Contact.presentAccessPicker.mockImplementation(async () => shared.push({ fullName: "Nam" }));
  expect(await readPhoneContacts(async () => false)).toHaveLength(1);
  expect(await readPhoneContacts(async () => true)).toHaveLength(2);
});

test("an Android export is decoded by the phone's own TextDecoder", () => {
  const card = "BEGIN:VCARD\nFN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=48=C3=A0\nEND:VCARD";
  expect(readVCards(card)).toEqual([{ name: "Hà", phones: [] }]);
});
