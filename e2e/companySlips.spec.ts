import { button, field, fieldError, signIn, text, usePreferences } from "./support/app";
import { expect, test } from "./support/fixtures";
import { card, choice, sheet } from "./support/work";

const search = (page, query) => page.getByRole("textbox", { name: "Search" }).fill(query);

async function fillIn(page, fields) {
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value);
  await button(page, "Save").click();
}

test("a leaver strands no contact or vehicle; a plate is saved once, and a phone has digits", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const ha = await admin.invite("Phạm Thu Hà", "ha@example.com", "sales");
  const tu = await admin.invite("Đỗ Anh Tú", "tu@example.com", "sales");
  await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  await ha.post("/prospect-contacts", { companyId, name: "Anh Ba", phone: "hỏi sau" });
  await admin.post("/vehicles", {
    companyId,
    plate: "51A-123.45",
    model: "Vios",
    assignedTo: ha.userId,
  });
  const { items } = await admin.get(`/members?companyId=${companyId}`);
  await admin.delete(`/members/${items.find(({ userId }) => userId === ha.userId).id}`);
  await signIn(page, admin.login);

  await page.goto("/opportunities");
  await search(page, "anh ba");
  await text(page, "Anh Ba").click();
  await expect(text(page, "Phạm Thu Hà")).toBeVisible();
  await expect(button(page, "Call")).toHaveCount(0);
  await button(page, "Edit").click();
  await fillIn(page, { Phone: "abc" });
  await expect(fieldError(page, "Phone: Enter a number like 0912 345 678")).toBeVisible();
  await button(page, "Handled by: Phạm Thu Hà").click();
  await expect(sheet(page).getByRole("checkbox")).toHaveText([
    /^Đỗ Anh Tú/,
    /^Lê Quang Minh/,
    /^Phạm Thu Hà/,
  ]);
  await choice(sheet(page), "Đỗ Anh Tú").click();
  await fillIn(page, { Phone: "hỏi sau" });
  await expect
    .poll(async () => (await tu.get(`/prospect-contacts?companyId=${companyId}`)).items)
    .toHaveLength(1);

  await page.goto("/vehicles");
  await expect(card(page, "51A-123.45")).toContainText("Free");
  await button(page, "Add vehicle").click();
  await fillIn(page, { Plate: "51a 12345", Model: "Vios" });
  await expect(fieldError(page, "Plate: A vehicle already has this plate")).toBeVisible();
  await fillIn(page, { Plate: "51A-123.46" });
  await expect(card(page, "51A-123.46")).toBeVisible();

  await page.goto("/symbiosis");
  await button(page, "Add listing").first().click();
  await choice(page, "Buy").click();
  await fillIn(page, {
    Title: "Xi măng",
    Description: "50 tấn",
    "Contact name": "Ba",
    Phone: "0912345678",
  });
  await expect(card(page, "Xi măng")).toBeVisible();
  await button(page.getByRole("navigation"), "Sell").click();
  await expect(text(page, "No listings yet")).toBeVisible();
  await search(page, "xi mang");
  await expect(card(page, "Xi măng")).toContainText("Buy");
});

test("in a group: formulas and readers of an article, the directory's companies, and guides offline", async ({
  page,
  context,
  admin,
}) => {
  const { companyId } = admin;
  const member = await admin.post("/companies", {
    name: "An Phát Miền Nam",
    parentGroupId: companyId,
  });
  await admin.put("/guides/handbook", { bodyMarkdown: "Hỏi phòng nhân sự" });
  await signIn(page, admin.login);

  await page.goto("/directory");
  await button(page, "Add entry").first().click();
  await button(page, "Company: An Phát").click();
  await choice(sheet(page), member.name).click();
  await fillIn(page, { Name: "Võ Thị Sáu", Position: "Kế toán" });
  await expect(card(page, ".*Võ Thị Sáu")).toContainText(member.name);
  await expect
    .poll(async () => (await admin.get(`/directory-entries?companyId=${member.id}`)).items)
    .toHaveLength(1);

  await page.goto("/handbook");
  await button(page, "Add article").first().click();
  await field(page, "Content").fill("`IF(A1<5,1,0)` cho khối 2*3*4 m");
  const rendered = page
    .locator("p")
    .filter({ hasText: "IF(A1<5,1,0) cho khối 2*3*4 m", visible: true });
  await expect(rendered).toBeVisible();
  await fillIn(page, { Title: "Cách tính" });
  await text(page, "Cách tính").click();
  await button(page, "Edit").click();
  await choice(page, "Whole group").click();
  await button(page, "Save").click();
  await expect(button(page, "Edit")).toBeVisible();
  await expect(rendered).toBeVisible();
  await expect
    .poll(async () => (await admin.get(`/handbook-articles?companyId=${companyId}`)).items)
    .toMatchObject([{ title: "Cách tính", companyId: null }]);
  await button(page, "Back").click();
  await search(page, "sau");
  await expect(text(page, "Võ Thị Sáu")).toBeVisible();

  async function expectGuide(words) {
    await button(page, "Guide").first().click();
    await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();
    await button(page, "Close").click();
  }
  await expectGuide("Hỏi phòng nhân sự");
  await context.setOffline(true);
  await expectGuide("Hỏi phòng nhân sự");
  await context.setOffline(false);
  await admin.delete("/guides/handbook");
  await expectGuide(/Ask AI/);
  await context.setOffline(true);
  await expectGuide(/Ask AI/);
});

test("an article's code block grows with the text size", async ({ page, admin }) => {
  const article = { section: "team", title: "Công thức", bodyMarkdown: "```\nSUM(A1)\n```" };
  const { id } = await admin.post("/handbook-articles", { companyId: admin.companyId, ...article });
  await signIn(page, admin.login);
  const sizeAt = async (textSize) => {
    await usePreferences(page, { textSize });
    await page.goto(`/records/handbook-articles/${id}`);
    return text(page, "SUM(A1)").evaluate((code) => parseFloat(getComputedStyle(code).fontSize));
  };
  const normal = await sizeAt("normal");
  expect(await sizeAt("largest")).toBeGreaterThan(normal);
});
