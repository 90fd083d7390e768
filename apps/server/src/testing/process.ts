import { dirname, join } from "node:path";
import { isPostgresUrl } from "../db/database";
import { afterTest, scratchFolder } from "./scratch";
import { SETUP } from "./world";

const NHIP = [process.execPath, join(import.meta.dir, "../cli.ts")];

/** A database, alone or with other settings and a command to run `nhip` through. */
export type Setup = string | { database: string; env?: Record<string, string>; through?: string[] };

function spawnCli(setup: Setup, args: string[]): Bun.Subprocess<"ignore", "pipe", "pipe"> {
  const {
    database,
    env: given,
    through = [],
  } = typeof setup === "string" ? { database: setup } : setup;
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    NHIP_SETUP_CODE: SETUP.code,
    NHIP_RATE_LIMIT: "0",
    NHIP_DATA_DIR: isPostgresUrl(database) ? scratchFolder() : dirname(database),
    DATABASE_URL: isPostgresUrl(database) ? database : "",
    ...given,
  };
  const child = Bun.spawn([...through, ...NHIP, ...args], { env, stderr: "pipe" });
  afterTest(() => (child.kill("SIGKILL"), child.exited));
  return child;
}

/** Runs a command of `nhip` to its end. */
export async function runCli(
  setup: Setup,
  ...args: string[]
): Promise<{ code: number; output: string }> {
  const child = spawnCli(setup, args);
  const texts = await Promise.all(
    [child.stdout, child.stderr].map((stream) => new Response(stream).text()),
  );
  return { code: await child.exited, output: texts.join("") };
}

export interface Served {
  url: string;
  child: Bun.Subprocess;
  /** Gives the exit code. */
  stop(): Promise<number>;
  /** The status that the health check answers with. */
  health(): Promise<number>;
}

/** Starts `nhip` on a free port, in a process of its own. */
export async function serveCli(setup: Setup, ...args: string[]): Promise<Served> {
  const child = spawnCli(setup, args);
  let output = "";
  for await (const chunk of child.stdout.values({ preventCancel: true })) {
    output += Buffer.from(chunk).toString();
    const url = /running at (\S+)\n/.exec(output)?.[1];
    if (!url) continue;
    return {
      url,
      child,
      stop: () => (child.kill("SIGTERM"), child.exited),
      health: async () => (await fetch(`${url}/api/health`)).status,
    };
  }
  throw new Error(await new Response(child.stderr).text());
}

/** Waits for something that another process does in its own time. The test's time-out ends it. */
export async function until(isSo: () => unknown): Promise<void> {
  while (!(await isSo())) await Bun.sleep(50);
}
