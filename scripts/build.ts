import { run } from "./lib/run";
import { buildWeb } from "./lib/webBuild";

await buildWeb();
await run(["bun", "build", "apps/server/src/cli.ts", "--target=bun", "--outfile=dist/server.js"]);
