import { checkTypes } from "./lib/checks";

await checkTypes();
