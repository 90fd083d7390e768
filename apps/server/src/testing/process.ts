import { dirname, join } from "node:path";
import { isPostgresUrl } from "../db/database";
import { afterTest, scratchFolder } from "./scratch";
import { SETUP } from "./world";

const CLI = join(import.meta.dir, "../cli.ts");

function environment(database: string, dataDir: string): Record<string, string | undefined> {
  return {
    PATH: process.env.PATH,
    PORT: "0",
    NHIP_SETUP_CODE: SETUP.code,
    NHIP_RATE_LIMIT: "0",
    NHIP_DATA_DIR: dataDir,
    DATABASE_URL: isPostgresUrl(database) ? database : "",
  };
}

function spawnCli(database: string, args: string[]): Bun.Subprocess<"ignore", "pipe", "pipe"> {
  const env = environment(database, isPostgresUrl(database) ? scratchFolder() : dirname(database));
  const child = Bun.spawn([process.execPath, CLI, ...args], { env, stderr: "pipe" });
  afterTest(() => (child.kill("SIGKILL"), child.exited));
  return child;
}

/** Runs a command of `nhip` to its end. */
export async function runCli(
  database: string,
  ...args: string[]
): Promise<{ code: number; output: string }> {
  const child = spawnCli(database, args);
  const texts = await Promise.all(
    [child.stdout, child.stderr].map((stream) => new Response(stream).text()),
  );
  return { code: await child.exited, output: texts.join("") };
}

/** Starts `nhip` on a free port, in a process of its own. */
export async function serveCli(
  database: string,
  ...args: string[]
): Promise<{ url: string; child: Bun.Subprocess }> {
  const child = spawnCli(database, args);
  let output = "";
  for await (const chunk of child.stdout.values({ preventCancel: true })) {
    output += Buffer.from(chunk).toString();
    const url = /running at (\S+)\n/.exec(output)?.[1];
    if (url) return { url, child };
  }
  throw new Error(await new Response(child.stderr).text());
}
