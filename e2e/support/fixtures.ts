import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { test as base, expect } from "@playwright/test";
import { setUpCompany } from "./api";
import { startServer } from "./server";

/** Each test gets a server of its own: empty, or the demo with `test.use({ demo: true })`. */
export const test = base.extend({
  demo: [false, { option: true }],
  serverEnv: [{}, { option: true }],
  /** A gzipped SQLite file to start from. */
  database: [undefined, { option: true }],
  server: async ({ demo, serverEnv, database }, provide) => {
    const dataDir = await mkdtemp(join(tmpdir(), "nhip-e2e-"));
    if (database)
      await writeFile(join(dataDir, "nhip.sqlite"), gunzipSync(await readFile(database)));
    const server = await startServer(demo ? ["demo"] : [], {
      NHIP_DATA_DIR: dataDir,
      ...serverEnv,
    });
    await provide({ ...server, dataDir });
    await server.stop();
    await rm(dataDir, { recursive: true });
  },
  baseURL: ({ server }, provide) => provide(server.url),
  /** Sets up a company, and gives its first admin's API client. */
  admin: async ({ server }, provide) => provide(await setUpCompany(server.url)),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
