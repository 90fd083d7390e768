import { buildServer, SERVER_BUNDLE } from "./serverBuild";
import { buildWeb } from "./webBuild";

/** Builds what has changed, and runs the server's command line in this process. */
export async function serve(args: string[]): Promise<void> {
  await buildWeb();
  await buildServer();
  process.argv.splice(2, Infinity, ...args);
  await import(SERVER_BUNDLE);
}
