import { answer, button, field, signIn, text } from "./support/app";
import { chip, saveForm } from "./support/family";
import { expect, test } from "./support/fixtures";

function card(page, words) {
  return page.getByRole("button", { name: new RegExp(words) });
}

async function startEvent(page, kind, person, date) {
  await button(page, "Add event").first().click();
  await chip(page, kind).click();
  await field(page, "Person").fill(person);
  for (const [label, value] of Object.entries(date)) await field(page, label).fill(value);
}

test("solar and lunar events fall on the right days, late in the evening too", async ({
  page,
  admin,
}) => {
  await page.clock.install({ time: new Date("2027-01-06T22:45+07:00") });
  await signIn(page, admin.login);
  await page.goto("/events");
  for (const [kind, person, date] of [
    ["Birthday", "Lan", { Date: "1980-01-06" }],
    ["Birthday", "Nhuận", { Date: "2000-02-29" }],
    ["Death anniversary", "Bà nội", { Day: "30", Month: "12" }],
    ["Death anniversary", "Cụ Đặng", { Day: "15", Month: "6", Year: "1950" }],
  ]) {
    await startEvent(page, kind, person, date);
    await saveForm(page);
  }
  await expect(card(page, "Lan Today Birthday · Turns 47")).toBeVisible();
  await expect(card(page, "Nhuận.*28 Feb 2027")).toBeVisible();
  await expect(card(page, "Bà nội.*5 Feb 2027 · 29/12 lunar")).toBeVisible();
  await expect(card(page, "Cụ Đặng.*18 Jul 2027 · 15/6 lunar")).toBeVisible();

  await startEvent(page, "Funeral", "Bác Tư", {});
  await chip(page, "Lunar").click();
  for (const [label, value] of Object.entries({ Day: "30", Month: "9", Year: "2023" })) {
    await field(page, label).fill(value);
  }
  await button(page, "Save").click();
  await expect(page.getByText("Lunar month 9 of 2023 has only 29 days")).toBeVisible();
  await field(page, "Day").fill("29");
  await saveForm(page);
  await expect(card(page, "Bác Tư")).toBeHidden();

  await button(page, "Search").click();
  await page.getByRole("textbox", { name: "Search" }).fill("bac tu");
  await expect(card(page, "Lan")).toBeHidden();
  await card(page, "Bác Tư.*12 Nov 2023").click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(text(page, "Nothing matches")).toBeVisible();

  await page.goto("/");
  await card(page, "30 days left Bà nội").click();
  await expect(text(page, "30/12 lunar")).toBeVisible();
});
