// The npm commands start here, under plain Node: install what is missing, then run a task with Bun.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { findBun, runBun } from "../bin/bun.mjs";

const root = dirname(dirname(fileURLToPath(import.meta.url)));
const [command, ...args] = process.argv.slice(2);
// `prepare` builds the package for npm. Bun runs it too, on a contributor's every install.
if (command === "prepare" && process.env.npm_config_user_agent?.startsWith("bun")) process.exit();
const task = command === "prepare" ? "build" : command;
const stamp = join(root, "node_modules", ".installed-lock");
const lock = readFileSync(join(root, "bun.lock"), "utf8");

if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== lock) {
  const { bun } = JSON.parse(readFileSync(join(root, "package.json"), "utf8")).dependencies;
  const { status } = spawnSync(`npx --yes bun@${bun} install --frozen-lockfile --ignore-scripts`, {
    cwd: root,
    shell: true,
    stdio: ["ignore", 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lock);
}

process.env.PATH = [dirname(findBun()), join(root, "node_modules", ".bin"), process.env.PATH].join(
  delimiter,
);
process.chdir(root);
runBun([join("scripts", `${task}.ts`), ...args]);
