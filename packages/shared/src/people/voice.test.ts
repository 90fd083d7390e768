import { expect, test } from "vitest";
import { findPeople } from "../finder/findPeople";
import { tagFor } from "../finder/tagFor";
import { readSpokenPerson } from "./spokenPerson";
import { readVoiceCommand, spokenName } from "./voiceCommands";

test.each([
  ["call", "gọi|Gọi.|ừ gọi đi|gọi cho anh ấy|đúng rồi gọi luôn|call him|yes call"],
  ["next", "người khác|không, người khác đi|còn ai khác không|gọi người khác|tiếp|someone else"],
  ["stop", "thôi|đừng gọi|không gọi|dừng lại|cảm ơn nhé|stop"],
  [
    undefined,
    "gọi cho mẹ|gọi anh Tuấn|gọi gas|ở Hà Nội thôi|người khác ở Huế|gọi anh Hồ|gọi chị Nha|gọi cô Ngay mai",
  ],
])("%s", (command, sayings) => {
  for (const said of sayings.split("|")) expect(readVoiceCommand(said), said).toBe(command);
});

test("a label is said in whole words", () => {
  expect(["A Hùng 🔧", "Mẹ ❤️", "Bs. Lan (nhi)"].map(spokenName)).toEqual([
    "Anh Hùng",
    "Mẹ",
    "Bác sĩ Lan nhi",
  ]);
});

test.each([
  [
    "Lưu anh Nam, làm nhôm kính ở Hà Đông, 0912 345 678",
    { name: "Anh Nam", title: "nhôm kính", city: "Hà Đông", phone: "0912 345 678" },
  ],
  [
    "lưu số chị Lan kế toán công ty Sao Mai số 0987654321",
    { name: "Chị Lan", title: "kế toán", organization: "công ty Sao Mai", phone: "0987654321" },
  ],
  [
    "thêm anh Năm thợ sửa khóa không chín một hai ba bốn năm sáu bảy tám",
    { name: "Anh Năm", title: "thợ sửa khóa", phone: "0912345678" },
  ],
  ["lưu chị Hà làm ở Vietcombank", { name: "Chị Hà", organization: "Vietcombank" }],
  ["lưu anh Tú làm ngân hàng ở Huế", { name: "Anh Tú", title: "ngân hàng", city: "Huế" }],
  [
    "lưu bác sĩ Tuấn, nhi khoa, 0912345678",
    { name: "Bác sĩ Tuấn", title: "nhi khoa", phone: "0912345678" },
  ],
  [
    "Save Mr Sato, an architect in Hanoi, sato@example.com",
    { name: "Mr Sato", title: "architect", city: "Hanoi", email: "sato@example.com" },
  ],
])("%s", (said, fields) => {
  const blank = { phone: "", email: "", title: "", organization: "", city: "" };
  expect(readSpokenPerson(said)).toEqual({ ...blank, ...fields });
});

test.each(["Lưu Văn Nam", "thêm người khác", "tìm anh Nam 0912345678"])(
  "“%s” saves nobody",
  (said) => {
    expect(readSpokenPerson(said)).toBeUndefined();
  },
);

test.each([
  ["tìm thợ khóa", "thợ khóa"],
  ["để quên chìa trong nhà không vào được", "thợ khóa"],
  ["ai làm guốc cao gót", "guốc cao gót"],
])("whoever is pointed to after “%s” is found by it", (question, tag) => {
  const person = { id: "a", name: "A Tư", closeness: 2, reminderDays: 0, tags: [] };
  const search = { questions: [question], today: "2027-01-06" };
  expect(tagFor(person, search, "vi")).toBe(tag);
  expect(findPeople({ ...search, people: [{ ...person, tags: [tag] }] }).matches).toHaveLength(1);
});
