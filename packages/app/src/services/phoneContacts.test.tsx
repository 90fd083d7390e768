import { readVCards } from "@nhip/shared/people/vcards";
import { Contact, requestPermissionsAsync } from "expo-contacts";
import { t } from "../strings/peopleImport";
import { readPhoneContacts } from "./phoneContacts";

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

test("an Android export is decoded by the phone's own TextDecoder", () => {
  const card = "BEGIN:VCARD\nFN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=48=C3=A0\nEND:VCARD";
  expect(readVCards(card)).toEqual([{ name: "Hà", phones: [] }]);
});
