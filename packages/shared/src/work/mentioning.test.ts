import { expect, test } from "vitest";
import { mentionChoices, mentionedIds } from "./mentioning";

const members = [
  { userId: "lan", name: "Nguyễn Thị Lan" },
  { userId: "other lan", name: "Trần Lan" },
  { userId: "duc", name: "Phạm Văn Đức" },
];

test.each([
  ["Nhờ @", ["lan", "other lan", "duc"]],
  ["Nhờ @duc", ["duc"]],
  ["Nhờ @tran l", ["other lan"]],
  ["Nhờ @Trần Lan ", undefined],
  ["Nhờ @Lan xem giúp", undefined],
  ["gửi lan@", undefined],
  ["10 bao @ ", undefined],
])("what %j offers", (text, ids) => {
  expect(mentionChoices(text, text.length, members)?.choices.map(({ userId }) => userId)).toEqual(
    ids,
  );
});

test("a name is offered at the caret, wherever that is", () => {
  expect(mentionChoices("Nhờ @Đ xem", 6, members)).toEqual({ start: 4, choices: [members[2]] });
});

test("a typed name counts if it fits one person, and a chosen one while it stands in the text", () => {
  expect(mentionedIds("@Đức và @Lan xem nhé", members, [])).toEqual(["duc"]);
  const twins = [...members, { userId: "twin", name: "Trần Lan" }];
  expect(mentionedIds("@Trần Lan xem", twins, [twins[3], twins[2]])).toEqual(["twin"]);
});
