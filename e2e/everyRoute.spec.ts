import AxeBuilder from "@axe-core/playwright";
import { everyAddress } from "./support/addresses";
import { signInByApi } from "./support/api";
import { DEMO, signIn, usePreferences } from "./support/app";
import { expect, test } from "./support/fixtures";

test.use({ demo: true });

const LOOKS = {
  "light English": { width: 390, theme: "light", language: "en" },
  "dark Vietnamese at the largest text": {
    width: 360,
    theme: "dark",
    language: "vi",
    textSize: "largest",
  },
};
const BROKEN = /Something went wrong|Đã xảy ra lỗi|no longer here|không còn nữa/;

/** Text that runs off the side of the screen, outside anything that scrolls sideways. */
function overflowingText() {
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll("[dir=auto]")]
    .filter((node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node))
    .map((node) => `off screen: ${node.textContent}`);
}

async function faultsAt(page, address) {
  await page.goto(address);
  await expect(page.getByRole("button").first()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: /^(Loading|Đang tải)$/ })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(overflowingText)),
    ...(await page.getByText(BROKEN).allTextContents()),
  ].map((fault) => `${address} ${fault}`);
}

for (const [look, { width, ...preferences }] of Object.entries(LOOKS)) {
  test(`every route draws, fits and passes axe in ${look}`, async ({ page, server }) => {
    test.setTimeout(20 * 60_000);
    await page.setViewportSize({ width, height: 844 });
    await usePreferences(page, preferences);
    const faults = await faultsAt(page, "/sign-in");
    await signIn(page, DEMO.director);
    for (const address of await everyAddress(page, await signInByApi(server.url, DEMO.director))) {
      faults.push(...(await faultsAt(page, address)));
    }
    expect(faults).toEqual([]);
  });
}
