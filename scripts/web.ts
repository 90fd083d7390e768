import { buildWeb } from "./lib/webBuild";

await buildWeb();
