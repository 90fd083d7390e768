import { buildServer } from "./lib/serverBuild";
import { buildWeb } from "./lib/webBuild";

await buildWeb();
await buildServer();
