import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["packages/*/src/**/*.test.ts"], env: { TZ: "Asia/Ho_Chi_Minh" } },
});
