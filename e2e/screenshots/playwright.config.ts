import { defineConfig } from "@playwright/test";
import base from "../../playwright.config";

export default defineConfig(base, {
  testDir: ".",
  testMatch: "readme.ts",
  use: { deviceScaleFactor: 1.5 },
});
