import { serve } from "./lib/serve";

await serve(["demo"]);
