import { expect, test } from "vitest";
import { appLink, readCodeLink, readServerAddress } from "./address";

test.each([
  [" Nhip.Example.com/ ", "https://nhip.example.com"],
  ["http://nhip.test:4680/accept?code=x", "http://nhip.test:4680"],
  ["lan@example.com", undefined],
  ["ftp://nhip.test", undefined],
  ["công ty An Phát", undefined],
  ["", undefined],
])("the address %j is %j", (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

test("a link is read from the message around it, and from the app's own scheme", () => {
  const link = { server: "https://nhip.test", code: "a-B_1" };
  expect(readCodeLink("Mời chị vào (https://nhip.test/accept?code=a-B_1). Cảm ơn!")).toEqual(link);
  expect(readCodeLink(appLink(link))).toEqual(link);
  expect(readCodeLink("https://nhip.test/accept")).toBeUndefined();
  expect(readCodeLink("nhip://accept?code=x")).toBeUndefined();
});
