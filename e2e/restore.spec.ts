import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { PASSWORD } from "./support/api";
import { answer, button, field, reconnect, signIn, text } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addPerson } from "./support/people";
import { chooseFile } from "./support/personal";
import { add, tasksOf } from "./support/work";

test("after a restore, lost work is sent again, and a newcomer gets their earlier data", async ({
  page,
  admin,
  server,
}) => {
  const nhip = (command) =>
    execFileSync(
      "bun",
      [join(__dirname, "../apps/server/src/cli.ts"), command, join(server.dataDir, "copy.nhip")],
      {
        env: { ...process.env, DATABASE_URL: "", NHIP_DATA_DIR: server.dataDir },
      },
    );
  const titles = async () => (await tasksOf(admin)).map((one) => `${one.title}: ${one.status}`);
  await add(admin, "Trước khi sao lưu");
  nhip("backup");

  const lan = await admin.invite("Trần Thị Lan", "lan@example.com", "staff");
  await signIn(page, lan.login);
  await button(page, "Network").click();
  await addPerson(page, { Name: "Anh Tuấn" });
  await page.goto("/work");
  await button(page, "Add task").first().click();
  await field(page, "Title").fill("Sau khi sao lưu");
  await button(page, "Save").click();
  await text(page, "Sau khi sao lưu").click();
  await button(page, "Complete").click();
  await answer(page, "Complete");
  await expect.poll(titles).toContain("Sau khi sao lưu: done");
  await page.route("**/api/attachments?*", (route) => route.abort());
  const scan = { name: "scan.txt", mimeType: "text/plain", buffer: Buffer.from("Chưa gửi") };
  await chooseFile(page, "Attach a file", scan);
  await button(page, "Send").click();
  await expect(page.getByRole("img", { name: "Not sent yet" })).toBeVisible();

  nhip("restore");
  await page.unrouteAll();
  await reconnect(page);
  await expect(page.getByText("You were signed out.")).toBeVisible();
  await admin.invite("Trần Thị Lan", lan.login, "staff");
  await signIn(page, lan.login);
  await button(page, "Your earlier data is still on this device").click();
  await field(page, "Earlier password").fill("not that one");
  await button(page, "Bring it over").click();
  await expect(page.getByText("That is not the password")).toBeVisible();
  await field(page, "Earlier password").fill(PASSWORD);
  await button(page, "Bring it over").click();
  await button(page, "Send all 3 again").click();
  await expect.poll(titles).toContain("Sau khi sao lưu: done");
  await expect
    .poll(async () => (await admin.get(`/attachments?companyId=${admin.companyId}`)).items)
    .toMatchObject([{ name: "scan.txt" }]);
  await page.goto("/people");
  await expect(text(page, "Anh Tuấn")).toBeVisible();
});
