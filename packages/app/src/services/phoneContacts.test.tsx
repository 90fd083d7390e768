import { Contact, requestPermissionsAsync } from "expo-contacts";
import { readPhoneContacts } from "./phoneContacts";

jest.mock("expo-contacts", () => ({
  ContactField: new Proxy({}, { get: (_, name) => name }),
  Contact: { getAllDetails: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

test("a refusal says what to do, and reads nothing", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(readPhoneContacts()).rejects.toThrow("use a vCard file");
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
});

test("contacts become cards, without asking iOS for notes", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.getAllDetails.mockResolvedValue([
    { fullName: "Lan", phones: [{ number: "0912345678" }, {}], addresses: [{ city: "Huế" }] },
    { fullName: null },
  ]);
  expect(await readPhoneContacts()).toMatchObject([
    { name: "Lan", phones: ["0912345678"], city: "Huế" },
    { name: null, phones: [], emails: [] },
  ]);
  expect(Contact.getAllDetails.mock.calls[0][0]).not.toContain("NOTE");
});
