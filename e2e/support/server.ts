import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

export const SETUP_CODE = "setup-code-for-tests";

/** Starts the real server on a free port: `["demo"]`, or `[]` with a `NHIP_DATA_DIR`. */
export async function startServer(args, env = {}) {
  const child = spawn("bun", [join(__dirname, "../../apps/server/src/cli.ts"), ...args], {
    env: {
      ...process.env,
      PORT: "0",
      HOST: "127.0.0.1",
      DATABASE_URL: "",
      NHIP_AI_URL: "",
      NHIP_SETUP_CODE: SETUP_CODE,
      ...env,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = line.match(/running at (http\S+)/)?.[1];
      if (address) resolve(address.replace(/\/$/, ""));
    });
    void exited.then(() => reject(new Error("The server stopped before it was ready")));
  });
  async function stop() {
    child.kill();
    await exited;
  }
  return { url, stop };
}
