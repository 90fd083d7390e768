#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { runBun } from "./bun.mjs";

runBun([fileURLToPath(new URL("../dist/server.js", import.meta.url)), ...process.argv.slice(2)]);
