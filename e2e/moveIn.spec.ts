import { utils, write } from "@e965/xlsx";
import { PASSWORD, signInByApi } from "./support/api";
import { answer, button, field, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { SETUP_CODE } from "./support/server";

const row = (page, name) => page.getByRole("button", { name });

const GIVEN = "An Bình Châu Dũng Giang Hạnh Khoa Linh Nga Phúc".split(" ");
const NAMES = ["Nguyễn Văn", "Trần Thị", "Lê Đức", "Phạm Ngọc"].flatMap((family) =>
  GIVEN.map((given) => `${family} ${given}`),
);

function workbook(name, rows) {
  const sheet = utils.aoa_to_sheet([["CÔNG TY TNHH AN PHÁT"], [], ...rows]);
  const buffer = write(utils.book_new(sheet), { type: "buffer" });
  return { name, mimeType: "application/octet-stream", buffer };
}

test("40 staff and 200 tasks move in, assigned, in under 25 taps", async ({ page, server }) => {
  let taps = 0;
  const tap = (control) => (taps++, control.click());
  const type = (label, value) => (taps++, field(page, label).fill(value));
  async function choose(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      tap(button(page, "Choose a file")),
    ]);
    taps++;
    await chooser.setFiles(file);
  }

  await page.goto(`/setup?code=${SETUP_CODE}`);
  await type("Company name", "An Phát");
  await type("Your name", "Lê Quang Minh");
  await type("Email", "minh@example.com");
  await type("Password", PASSWORD);
  await tap(button(page, "Create company"));

  await tap(row(page, /^Import staff/));
  await choose(
    workbook("nhan-vien.xlsx", [
      ["STT", "Họ và tên", "Phòng ban", "Điện thoại"],
      ...NAMES.map((name, at) => [at + 1, name, ["Kế toán", "Kho"][at % 2], 905550100 + at]),
    ]),
  );
  await tap(button(page, "Add 40 people"));
  await tap(row(page, /^Import tasks/));
  await choose(
    workbook("ke-hoach.xlsx", [
      ["STT", "Công việc", "Dự án", "Người thực hiện", "Hạn"],
      ...Array.from({ length: 200 }, (_, at) => [
        at + 1,
        `Việc ${at + 1}`,
        `Gói ${at % 5}`,
        NAMES[at % 40],
        "15/3",
      ]),
    ]),
  );
  await tap(button(page, "Add 200 tasks"));
  await expect(text(page, "200 tasks added")).toBeVisible();
  expect(taps).toBe(13);

  const admin = await signInByApi(server.url, "minh@example.com");
  const list = async (type) =>
    (await admin.get(`/${type}?companyId=${admin.companyId}&limit=500`)).items;
  const names = new Map((await list("members")).map(({ userId, name }) => [userId, name]));
  const tasks = await list("tasks");
  expect(
    tasks.filter(
      ({ title, assigneeId }) => names.get(assigneeId) === NAMES[(title.slice(5) - 1) % 40],
    ),
  ).toHaveLength(200);
  expect(await list("directory-entries")).toHaveLength(40);

  await row(page, /^Hand out links/).click();
  await button(page, "Next: Lê Đức Bình").click();
  await expect(text(page, "2 of 40")).toBeVisible();
  const url = await text(page, /\/accept\?code=/).textContent();
  await button(page, "Print everyone's QR code").click();
  await expect(page.frameLocator("iframe").locator("article svg")).toHaveCount(40);

  await page.goto(url);
  await field(page, "Password").fill(PASSWORD);
  await field(page, "Password").press("Enter");
  await answer(page, "Switch account");
  await button(page, "Work").click();
  await expect(text(page, "Việc 22")).toBeVisible();
});

test("a column and a person are corrected, and a second import adds nothing", async ({
  page,
  admin,
}) => {
  const { companyId } = admin;
  const invite = (phone) =>
    admin.post("/invitations", { companyId, name: "Vũ Thị Lan", phone, role: "staff" });
  const [, lan] = [await invite("0905550101"), await invite("0905550102")];
  await signIn(page, admin.login);
  async function paste() {
    await row(page, /^Import tasks/).click();
    await field(page, "Or paste the table").fill(
      "Công việc\tNgười làm\tĐợt\nKhóa sổ\tLan\tTết\nKiểm kho\tLan\tTết",
    );
    await button(page, "Read the table").click();
    await row(page, /^Columns/).click();
    await row(page, /^Đợt/).click();
    await page.getByRole("checkbox", { name: "Project" }).click();
  }

  await paste();
  await row(page, /^Khóa sổ Stays with you · Tết.*fits several people/).click();
  await row(page, /^Assignee/).click();
  await page.getByRole("checkbox", { name: /^Vũ Thị Lan \(…102\) Not yet joined/ }).click();
  await button(page, "Done").click();
  await expect(text(page, /fits several people/)).toHaveCount(0);
  await button(page, "Add 2 tasks").click();
  await expect(text(page, "2 tasks added")).toBeVisible();
  const task = { assigneeId: lan.userId, projectId: expect.any(String) };
  expect((await admin.get(`/tasks?companyId=${companyId}`)).items).toMatchObject([task, task]);

  await paste();
  await expect(button(page, "Nothing new to add")).toBeDisabled();
});
