import { lint } from "./lib/checks";

await lint();
