import { expect, test } from "vitest";
import { appLinkTo, linkTo, readHouseholdLink } from "./link";

const link = { server: "https://nhip.test", code: "a-b_c", key: `${"+/A".repeat(14)}w=` };
const url = linkTo("https://nhip.test/join", link);

test("a link is read from the web, the app or a chat message, and its secrets are in the fragment", () => {
  for (const text of [url, appLinkTo(link), `Vào đây nhé: ${url}. Cảm ơn`])
    expect(readHouseholdLink(text)).toEqual(link);
  expect(url.split("#")[0]).toBe("https://nhip.test/join");
});

test("a link that was cut short, or is an invitation to a company, is not one", () => {
  for (const text of [url.slice(0, -3), url.split("#")[0], "https://nhip.test/accept?code=a"])
    expect(readHouseholdLink(text)).toBeUndefined();
});
