import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ensureBrowser } from "./lib/browser";
import { checkTypes, lint } from "./lib/checks";
import { MOBILE, run } from "./lib/run";
import { buildWeb } from "./lib/webBuild";

async function step(name: string, work: () => Promise<void>): Promise<void> {
  console.log(`\n== ${name}`);
  await work();
}

async function exportPhoneBundles(): Promise<void> {
  const output = await mkdtemp(join(tmpdir(), "nhip-bundles-"));
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await run(["expo", "export", "-p", "ios", "-p", "android", "--output-dir", output, ...flags], {
    cwd: MOBILE,
  });
  await rm(output, { recursive: true });
}

const testServer = (database: string): Promise<void> =>
  run(["bun", "test", "--timeout=60000", "apps/server"], { env: { TEST_DATABASE_URL: database } });
const postgres = process.env.TEST_DATABASE_URL;

await step("Lint and format", lint);
await step("Types", checkTypes);
await step("Rules and sync", () => run(["vitest", "run"]));
await step("Web build", buildWeb);
await step("Server on SQLite", () => testServer(""));
if (postgres) await step("Server on PostgreSQL", () => testServer(postgres));
await step("iOS and Android presets", () => run(["jest", "-c", join(MOBILE, "jest.config.js")]));
await step("iOS and Android bundles", exportPhoneBundles);
await step("Browser", async () => {
  await ensureBrowser();
  await run(["playwright", "test"]);
});
