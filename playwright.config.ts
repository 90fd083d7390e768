import { defineConfig } from "@playwright/test";
import { findChromium, PHONE } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    // Tests of offline launch allow it; elsewhere it only slows each start and hides requests.
    serviceWorkers: "block",
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
});
