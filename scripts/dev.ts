// The demo server, restarted on each change, behind Metro, which reloads the app in place.
import { MOBILE, ROOT, run } from "./lib/run";

const PORT = process.env.PORT ?? "4680";

const server = Bun.spawn(
  ["bun", "--watch", "--no-clear-screen", "apps/server/src/cli.ts", "demo"],
  {
    cwd: ROOT,
    env: { ...process.env, HOST: "127.0.0.1", PORT },
    stdio: ["ignore", "inherit", "inherit"],
  },
);

await run(["expo", "start", ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: { NHIP_DEV_SERVER: `http://127.0.0.1:${PORT}` },
}).finally(() => server.kill());
