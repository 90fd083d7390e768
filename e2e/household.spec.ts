import { answer, button, field, reconnect, signIn, text } from "./support/app";
import { PHONE } from "./support/browser";
import { addExam, addMember, chip, saveForm, startAdding } from "./support/family";
import { expect, test } from "./support/fixtures";

const shown = (page, words) => page.getByText(words).filter({ visible: true });
const row = (page, words) => page.getByRole("button", { name: words });
const saved = (page) =>
  page.waitForResponse((reply) => reply.url().endsWith("/calendar") && reply.ok());

test("a partner with no company joins, both edit online and offline, and is removed", async ({
  page: mum,
  browser,
  server,
  admin,
}) => {
  test.slow();
  const context = await browser.newContext({ ...PHONE, baseURL: server.url });
  const dad = await context.newPage();
  const sent = [];
  for (const page of [mum, dad]) {
    await page.clock.install({ time: new Date("2027-01-04T06:00+07:00") });
    page.on("request", (request) => sent.push(request.url(), request.postData()));
  }
  await signIn(mum, admin.login);
  await mum.goto("/family?page=members");
  await addMember(mum, "Minh Khuê");
  await startAdding(mum, "Add class");
  await field(mum, "Subject").fill("Swimming");
  await chip(mum, "Mon").click();
  await saveForm(mum);

  await row(mum, /^Share with family/).click();
  await button(mum, "Start sharing").click();
  await expect(text(mum, "Never shared")).toBeVisible();
  expect(sent.join()).not.toContain("/api/household");
  await button(mum, "Turn on and invite").click();
  const link = await shown(mum, /\/join#/).textContent();

  await dad.goto("/accept");
  await dad.getByRole("textbox").fill(`Anh vào đây nhé: ${link}.`);
  await button(dad, "Continue").click();
  await expect(shown(dad, /^Share a family calendar with/)).toBeVisible();
  await dad.goto(link);
  await field(dad, "Your name").fill("Hải");
  await field(dad, "Phone").fill("0912 345 678");
  await field(dad, "Password").fill("a long password");
  await button(dad, "Join").click();
  await expect(row(dad, /^Your family today/)).toBeVisible();
  await expect(button(dad, "Work")).toBeHidden();

  // Her form is open while his edit of the same class arrives.
  const editClass = async (page) => {
    await page.goto("/family?page=members");
    await row(page, /^Minh Khuê/).click();
    await row(page, /^Swimming/).click();
    await button(page, "Edit").click();
  };
  await editClass(mum);
  await editClass(dad);
  await field(dad, "Teacher").fill("Thầy Long");
  await Promise.all([saved(dad), saveForm(dad)]);
  await expect(shown(dad, "Thầy Long")).toBeVisible();
  await Promise.all([mum.waitForResponse(/api\/household$/), reconnect(mum)]);
  await field(mum, "Place").fill("Yết Kiêu");
  await Promise.all([saved(mum), saveForm(mum)]);
  await reconnect(dad);
  for (const page of [mum, dad]) {
    await expect(shown(page, "Thầy Long")).toBeVisible();
    await expect(shown(page, "Yết Kiêu")).toBeVisible();
  }

  for (const [page, subject] of [
    [mum, "Maths"],
    [dad, "Literature"],
  ]) {
    await page.goto("/family?page=exams");
    await addExam(page, "Minh Khuê", "English", "2027-04-01");
    await page.context().setOffline(true);
    await addExam(page, "Minh Khuê", subject, "2027-03-01");
  }
  for (const page of [mum, dad]) await Promise.all([saved(page), page.context().setOffline(false)]);
  await reconnect(mum);
  for (const page of [mum, dad]) {
    for (const subject of ["Maths", "Literature"])
      await expect(shown(page, subject).first()).toBeVisible();
  }

  await mum.goto("/family?page=timetable");
  await row(mum, /17:30.*Swimming/).click();
  await Promise.all([saved(mum), chip(mum, "Grandma").click()]);
  await dad.goto("/");
  await expect(row(dad, "Grandma now collects Minh Khuê on Mon, 4 Jan")).toBeVisible();

  await mum.goto("/family/household");
  await button(mum, "Remove Hải").click();
  await Promise.all([saved(mum), answer(mum, "Remove")]);
  await reconnect(dad);
  await row(dad, /no longer shared/).click();
  await expect(shown(dad, "Swimming").first()).toBeVisible();
  expect(sent.join()).not.toMatch(/Khuê|Swimming|Literature|Grandma|Kiêu/);
  expect(sent.join()).not.toContain(link.split(".").at(-2));
  await context.close();
});

test("after joining again elsewhere, a device is linked, and the admin's switch pauses it", async ({
  page: mum,
  browser,
  server,
  admin,
}) => {
  test.slow();
  const partner = await admin.invite("Hải", "hai@example.com", "staff");
  const context = await browser.newContext({ ...PHONE, baseURL: server.url });
  const dad = await context.newPage();
  const takeLink = async (opener) => {
    await opener.click();
    const link = await shown(mum, /\/join#/).textContent();
    await mum.reload();
    return link;
  };
  const joinBy = async (link) => {
    await dad.goto(link);
    await button(dad, "Continue as Hải").click();
    await expect(button(dad, "Work")).toBeVisible();
  };
  await Promise.all([signIn(mum, admin.login), signIn(dad, partner.login)]);
  await dad.goto("/family?page=members");
  await addMember(dad, "Gia Bảo");
  await mum.goto("/family/household");
  await button(mum, "Start sharing").click();
  await joinBy(await takeLink(button(mum, "Turn on and invite")));

  await mum.reload();
  await button(mum, "Remove Hải").click();
  await Promise.all([saved(mum), answer(mum, "Remove")]);
  await reconnect(dad);
  await expect(row(dad, /no longer shared/)).toBeVisible();
  await partner.post("/household/seats", {
    code: (await admin.post("/household/invitations")).code,
  });
  await reconnect(dad);
  await expect(row(dad, /^This device is not getting/)).toBeVisible();
  await expect(row(dad, /no longer shared/)).toBeHidden();
  await joinBy(await takeLink(row(mum, /^Link another device/)));
  await expect(row(dad, /^This device is not getting/)).toBeHidden();
  await mum.goto("/family?page=members");
  await expect(row(mum, /^Gia Bảo/)).toBeVisible();

  await mum.goto("/admin");
  await Promise.all([
    mum.waitForResponse(/household-settings$/),
    mum.getByRole("switch", { name: "Family sharing" }).click(),
  ]);
  await reconnect(dad);
  await expect(row(dad, /^An admin has turned off/)).toBeVisible();
  await context.close();
});
