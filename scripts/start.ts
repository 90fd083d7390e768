import { serve } from "./lib/serve";

await serve(process.argv.slice(2));
