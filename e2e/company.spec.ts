import { answer, button, field, fieldError, reconnect, signIn, swipe, text } from "./support/app";
import { expect, test } from "./support/fixtures";

const MODULES = [
  {
    path: "/symbiosis",
    resource: "listings",
    add: "Add listing",
    name: "Title",
    fields: { Description: "Thép cuộn", "Contact name": "Anh Ba", Phone: "0912 345 678" },
  },
  {
    path: "/scripts",
    resource: "sales-scripts",
    add: "Add script",
    name: "Title",
    fields: { Stage: "Báo giá", Script: "Chào anh" },
  },
  {
    path: "/vehicles",
    resource: "vehicles",
    add: "Add vehicle",
    name: "Plate",
    fields: { Model: "Ford Ranger" },
  },
  {
    path: "/maintenance",
    resource: "maintenance-items",
    add: "Add maintenance",
    name: "Work to do",
    fields: {},
  },
  {
    path: "/handbook",
    resource: "handbook-articles",
    add: "Add article",
    name: "Title",
    fields: { Content: "Giờ làm việc" },
  },
  {
    path: "/specialised?page=accounting",
    resource: "handbook-articles",
    add: "Add article",
    name: "Title",
    fields: { Content: "Hạn nộp" },
  },
  {
    path: "/directory",
    resource: "directory-entries",
    add: "Add entry",
    name: "Name",
    fields: { Position: "Kế toán" },
  },
  {
    path: "/opportunities?page=contacts",
    resource: "prospect-contacts",
    add: "Add contact",
    name: "Name",
    fields: {},
  },
];

for (const { path, resource, add, name, fields } of MODULES) {
  test(`${path} adds, finds, edits and deletes`, async ({ page, admin }) => {
    const stored = async () =>
      JSON.stringify((await admin.get(`/${resource}?companyId=${admin.companyId}`)).items);
    await signIn(page, admin.login);
    await page.goto(path);
    await button(page, add).last().click();
    await button(page, "Save").click();
    await expect(fieldError(page, `${name}: This is required`)).toBeVisible();
    for (const [label, value] of Object.entries({ [name]: "Đặng một", ...fields }))
      await field(page, label).fill(value);
    await button(page, "Save").click();

    await page.getByRole("textbox", { name: "Search" }).fill("khong co");
    await expect(text(page, "Nothing matches")).toBeVisible();
    await page.getByRole("textbox", { name: "Search" }).fill("dang");
    await text(page, "Đặng một").click();
    await button(page, "Edit").click();
    await field(page, name).fill("Đặng hai");
    await button(page, "Save").click();
    await expect.poll(stored).toContain("Đặng hai");

    await button(page, "Delete").click();
    await answer(page, "Delete");
    await expect(button(page, add)).toHaveCount(2);
    await expect.poll(stored).toBe("[]");
  });
}

test("deleting a prospect company deletes its needs and keeps its contacts", async ({
  page,
  admin,
}) => {
  const sales = await admin.invite("Phạm Thu Hà", "ha@example.com", "sales");
  const list = async (resource) =>
    (await sales.get(`/${resource}?companyId=${admin.companyId}`)).items;
  await signIn(page, sales.login);
  await button(page, "Opportunities").click();
  await button(page, "Add company").last().click();
  await field(page, "Name").fill("Thép Việt");
  await field(page, "Phone").fill("0912345678");
  await field(page, "Email address").fill("ban@example.com");
  await button(page, "Save").click();
  await text(page, "Thép Việt").click();
  await expect(button(page, "Call")).toBeVisible();
  await expect(button(page, "Email")).toBeVisible();
  await button(page, "Add contact").click();
  await field(page, "Name").fill("Anh Tú");
  await button(page, "Save").click();
  await button(page, "Add need").click();
  await field(page, "Description").fill("Cần 20 tấn thép");
  await button(page, "Save").click();
  await expect(text(page, "Company · Thép Việt")).toBeVisible();
  await expect.poll(() => list("needs")).toHaveLength(1);

  await button(page, "Delete").click();
  await expect(page.getByRole("alertdialog")).toContainText("Its contacts are kept");
  await answer(page, "Delete");
  await button(page, "Switch page").click();
  await page.getByRole("dialog").getByRole("checkbox", { name: "Contacts" }).click();
  await expect(text(page, "Anh Tú")).toBeVisible();
  await expect.poll(() => list("needs")).toEqual([]);
  expect(await list("prospect-contacts")).toMatchObject([
    { name: "Anh Tú", prospectCompanyId: null },
  ]);
});

test("a vehicle's holder finishes its maintenance by a swipe, and cannot change the vehicle", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const driver = await admin.invite("Trần Văn Hùng", "hung@example.com", "staff");
  const vehicle = await admin.post("/vehicles", {
    companyId,
    plate: "51A-123.45",
    model: "Innova",
    assignedTo: driver.userId,
  });
  const item = await admin.post("/maintenance-items", {
    companyId,
    vehicleId: vehicle.id,
    title: "Thay dầu",
    dueDate: "2020-01-01",
  });
  await signIn(page, driver.login);
  await button(page, "Maintenance").click();
  await page.getByRole("checkbox", { name: "Overdue" }).click();
  await swipe(page, page.getByRole("button", { name: /Thay dầu/ }));
  await button(page, "Mark done").click();
  await answer(page, "Mark done");
  await expect(text(page, "Nothing matches")).toBeVisible();
  await expect
    .poll(async () => (await admin.get(`/maintenance-items/${item.id}`)).status)
    .toBe("done");

  await page.goto(`/records/vehicles/${vehicle.id}`);
  await expect(button(page, "Schedule")).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
});

test("HTML and javascript: links in an article, a name or a phone number stay text", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const html = "<img src=x onerror=alert(1)>";
  const bodyMarkdown = `${html}\n\n[bấm](javascript:alert(1)) ![ảnh](/icon.svg) [web](https://example.com)`;
  await admin.post("/handbook-articles", {
    companyId,
    section: "Nội quy",
    title: "Quy chế",
    bodyMarkdown,
  });
  await admin.post("/directory-entries", {
    companyId,
    name: html,
    position: "Kế toán",
    phone: "javascript:alert(1)",
  });
  await signIn(page, admin.login);
  await button(page, "Internal handbook").click();
  await text(page, "Quy chế").click();
  await expect(page.getByRole("link")).toHaveText(["web"]);
  await expect(text(page, html)).toBeVisible();
  await expect(page.getByText("[bấm](javascript:alert(1))")).toBeVisible();
  await expect(page.locator("img")).toHaveCount(0);

  await page.goto("/directory");
  await text(page, html).click();
  await expect(text(page, "javascript:alert(1)")).toBeVisible();
  await expect(page.locator("img, a")).toHaveCount(0);
});

test("staff search the whole handbook, see only their modules, and are told of removal", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const lan = await admin.invite("Nguyễn Thị Lan", "lan@example.com", "staff");
  for (const [section, title, bodyMarkdown] of [
    ["company", "Giờ làm việc", "Từ 8 giờ"],
    ["team", "Đi công trường", "Được tạm ứng 2 triệu"],
    ["accounting", "Hoàn tạm ứng", "Trong 5 ngày"],
  ])
    await admin.post("/handbook-articles", { companyId, section, title, bodyMarkdown });
  await signIn(page, lan.login);
  await button(page, "Internal handbook").click();
  await expect(text(page, "Giờ làm việc")).toBeVisible();
  await expect(text(page, "Đi công trường")).toBeHidden();
  await page.getByRole("textbox", { name: "Search" }).fill("tam ung");
  await expect(text(page, /^(Đi công trường|Hoàn tạm ứng)$/)).toHaveCount(2);
  await expect(text(page, "Giờ làm việc")).toBeHidden();

  await button(page, "Home").click();
  await expect(button(page, "Symbiosis")).toBeVisible();
  await expect(button(page, "Opportunities")).toBeHidden();
  await admin.post("/prospect-companies", { companyId, name: "Thép Việt", ownerId: lan.userId });
  await reconnect(page);
  await expect(button(page, "Opportunities")).toBeVisible();

  const banner = text(page, /^You do not belong to a company/);
  await expect(banner).toBeHidden();
  const { items } = await admin.get(`/members?companyId=${companyId}`);
  await admin.delete(`/members/${items.find(({ userId }) => userId === lan.userId).id}`);
  await reconnect(page);
  await expect(banner).toBeVisible();
  await expect(button(page, /^(Work|Opportunities|Internal handbook)$/)).toHaveCount(0);
  await expect(button(page, "Family calendar")).toBeVisible();
});
