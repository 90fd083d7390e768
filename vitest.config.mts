import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/mobile/*.test.ts"],
    testTimeout: 60_000,
    env: { TZ: "Asia/Ho_Chi_Minh" },
  },
});
