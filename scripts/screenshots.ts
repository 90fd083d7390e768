import { ensureBrowser } from "./lib/browser";
import { run } from "./lib/run";
import { buildWeb } from "./lib/webBuild";

await buildWeb();
await ensureBrowser();
await run(["playwright", "test", "--config", "e2e/screenshots/playwright.config.ts"]);
