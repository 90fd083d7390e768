import { DEMO, signIn } from "./support/app";
import { expect, test } from "./support/fixtures";
import { storedRows } from "./support/storage";

test.use({ demo: true });

test("the demo finishes personal data that a reload cut short, and doubles none", async ({
  page,
}) => {
  const keys = async (pattern) =>
    Object.keys(await storedRows(page)).filter((key) => pattern.test(key));
  const isDone = () => expect.poll(() => keys(/demoDataAdded/)).toHaveLength(1);
  await signIn(page, DEMO.director);
  await isDone();
  const whole = await keys(/\/personal\/\d/);
  const last = await keys(/\/persons:|demoDataAdded/);
  expect(last.length).toBeGreaterThan(1);

  await storedRows(page, Object.fromEntries(last.map((key) => [key, null])));
  await page.reload();
  await isDone();
  expect(await keys(/\/personal\/\d/)).toEqual(whole);
});
