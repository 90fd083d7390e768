// The npm commands start here, under plain Node: install what is missing, then run a task with Bun.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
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

// npm lays packages out its own way and skips the patches, so its tree is replaced too.
const isFromNpm = existsSync(join(root, "node_modules", ".package-lock.json"));

if (isFromNpm || !existsSync(stamp) || readFileSync(stamp, "utf8") !== lock) {
  const workspaces = ["apps", "packages"].flatMap((group) =>
    readdirSync(join(root, group), { withFileTypes: true })
      .filter((entry) => entry.isDirectory())
      .map(({ name }) => join(root, group, name)),
  );
  for (const folder of [root, ...workspaces])
    rmSync(join(folder, "node_modules"), { recursive: true, force: true });
  const { bun } = JSON.parse(readFileSync(join(root, "package.json"), "utf8")).dependencies;
  const { status } = spawnSync(`npx --yes bun@${bun} install --frozen-lockfile --ignore-scripts`, {
    cwd: root,
    shell: true,
    stdio: ["ignore", 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
  // The one install script that is wanted: it makes node_modules/.bin/bun work.
  spawnSync(process.execPath, ["install.js"], { cwd: join(root, "node_modules", "bun") });
  writeFileSync(stamp, lock);
}

process.env.PATH = [dirname(findBun()), join(root, "node_modules", ".bin"), process.env.PATH].join(
  delimiter,
);
process.chdir(root);
// Programs read what `npm pack` prints, so the build reports on the error stream.
runBun(
  [join("scripts", `${task}.ts`), ...args],
  command === "prepare" ? ["ignore", 2, 2] : "inherit",
);
