import { buildWeb } from "./webBuild";

/** Runs the server's command line from source, in this process. */
export async function serve(args: string[]): Promise<void> {
  await buildWeb();
  process.argv.splice(2, Infinity, ...args);
  await import("../../apps/server/src/cli");
}
