import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/mobile/*.test.ts"],
    env: { TZ: "Asia/Ho_Chi_Minh" },
  },
});
