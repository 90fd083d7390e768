import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

/** Looks in Bun's platform packages, which hold the binary even when install scripts are skipped. */
export function findBun() {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve("bun/package.json");
  const folders = createRequire(manifest).resolve.paths("@oven/bun");
  const file = process.platform === "win32" ? "bun.exe" : "bun";
  const isMusl =
    process.platform === "linux" && !process.report.getReport().header.glibcVersionRuntime;
  const candidates = Object.keys(require(manifest).optionalDependencies)
    .filter((name) => name.includes("musl") === isMusl && !name.includes("android"))
    .flatMap((name) => folders.map((folder) => join(folder, name, "bin", file)));
  // Bun's install script moves the binary into the main package.
  return candidates.find((path) => existsSync(path)) ?? join(manifest, "..", "bin", "bun.exe");
}

/** Runs Bun in the foreground, passing on stop signals and its exit code. */
export function runBun(args, stdio = "inherit") {
  const child = spawn(findBun(), args, { stdio });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => child.kill(signal));
  child.on("exit", (code) => process.exit(code ?? 1));
}
