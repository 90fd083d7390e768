import { join } from "node:path";
import { $ } from "bun";
import { ROOT } from "./run";

export const SERVER_BUNDLE = join(ROOT, "dist", "server.js");

/** The bundle starts sooner and takes less memory than the source. So does bundling in a child. */
export async function buildServer(): Promise<void> {
  const source = join(ROOT, "apps", "server", "src");
  const bundles = [
    [join(source, "cli.ts"), SERVER_BUNDLE],
    [join(source, "ai", "aiWorker.ts"), join(ROOT, "dist", "aiWorker.js")],
    [join(source, "imports", "sheetWorker.ts"), join(ROOT, "dist", "sheetWorker.js")],
  ];
  for (const [entry, bundle] of bundles) {
    await $`${process.execPath} build ${entry} --target=bun --outfile=${bundle}`.quiet();
  }
}
