import { join } from "node:path";
import { $ } from "bun";
import { ROOT } from "./run";

export const SERVER_BUNDLE = join(ROOT, "dist", "server.js");

/** The bundle starts sooner and takes less memory than the source. So does bundling in a child. */
export async function buildServer(): Promise<void> {
  const entry = join(ROOT, "apps", "server", "src", "cli.ts");
  await $`${process.execPath} build ${entry} --target=bun --outfile=${SERVER_BUNDLE}`.quiet();
}
