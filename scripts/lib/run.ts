import { join } from "node:path";

export const ROOT = join(import.meta.dir, "..", "..");
export const MOBILE = join(ROOT, "apps", "mobile");

const OFFLINE = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

/** Runs a program to its end, and throws if it fails. */
export async function run(
  command: string[],
  { cwd = ROOT, env = {} }: { cwd?: string; env?: Record<string, string> } = {},
): Promise<void> {
  const child = Bun.spawn(command, {
    cwd,
    env: { ...process.env, ...OFFLINE, ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
  if ((await child.exited) !== 0) throw new Error(`Failed: ${command.join(" ")}`);
}
