import { answer, button, field, fieldError, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addEntry } from "./support/personal";

test("add, total, find, edit and delete income and spending", async ({ page, admin }) => {
  const total = (name) => page.getByRole("group", { name, exact: true });
  await signIn(page, admin.login);
  await button(page, "Income/expense").click();
  await expect(text(page, "No entries yet")).toBeVisible();

  await button(page.getByRole("navigation"), "Add entry").click();
  await page.getByRole("checkbox", { name: "Food" }).click();
  await field(page, "Date").fill("2026-03-31");
  for (const [typed, message] of [
    ["0", "Must be more than 0"],
    ["-5000", "Must be more than 0"],
    ["1000000000000", "At most 12 digits"],
    ["1,5", "more than one way"],
  ]) {
    await field(page, "Amount").fill(typed);
    await button(page, "Save").click();
    await expect(page.getByRole("alert").filter({ hasText: message })).toBeVisible();
  }
  await field(page, "Amount").fill("1tr5");
  await expect(text(page, "= 1,500,000 ₫")).toBeVisible();
  await button(page, "Save").click();
  await addEntry(page, "250k", "Điện nước", "2026-04-01");
  await button(page, "Income").click();
  await addEntry(page, "20 triệu", "Lương", "2026-03-01");
  await expect(text(page, "Food")).toBeHidden();

  await button(page, "All").click();
  await expect(total("March 2026: Balance")).toContainText("18,500,000 ₫");
  await expect(total("April 2026: Balance")).toContainText("−250,000 ₫");

  await page.getByRole("textbox", { name: "Search" }).fill("dien");
  await expect(total("1 entry found: Expense")).toContainText("250,000 ₫");
  await button(page, "Clear").click();

  await text(page, "Food").click();
  await button(page, "Edit").click();
  await field(page, "Amount").fill("2.000.000");
  await field(page, "Date").fill("2026-04-02");
  await button(page, "Save").click();
  await button(page, "Back").click();
  await expect(total("April 2026: Expense")).toContainText("2,250,000 ₫");
  await expect(total("March 2026: Balance")).toContainText("20,000,000 ₫");

  await page.reload();
  await text(page, "Food").click();
  await button(page, "Delete").click();
  await answer(page, "Delete");
  await expect(total("April 2026: Expense")).toHaveText(/Expense\s*250,000/);
});

test("a search covers every page, and Save turns to the entry's own", async ({ page, admin }) => {
  const search = page.getByRole("textbox", { name: "Search" });
  const category = page.getByRole("textbox", { name: "Category" });
  await signIn(page, admin.login);
  await page.goto("/money?page=expense");
  await addEntry(page, "năm trăm nghìn", "Ăn uống");
  await addEntry(page, "2.500.000", "An ninh");

  await button(page.getByRole("navigation"), "Add entry").click();
  await field(page, "Amount").fill("hai trăm nghìn");
  await page.getByRole("checkbox", { name: "Food" }).click();
  await page.getByRole("checkbox", { name: "Income" }).click();
  await expect(category).toHaveValue("");
  await category.fill("Thưởng");
  await field(page, "Date").fill("0027-01-05");
  await button(page, "Save").click();
  await expect(fieldError(page, "Date: Enter a real date")).toBeVisible();
  await field(page, "Date").fill("2027-01-05");
  await button(page, "Save").click();
  await expect(text(page, "+200,000 ₫")).toBeVisible();
  await expect(page).toHaveURL(/page=income/);

  for (const query of ["ăn", "500.000", "500k"]) {
    await search.fill("không có");
    await expect(text(page, "Nothing matches")).toBeVisible();
    await search.fill(query);
    await expect(page.getByRole("group", { name: "1 entry found: Expense" })).toHaveText(
      /Expense\s*500,000/,
    );
  }
});
