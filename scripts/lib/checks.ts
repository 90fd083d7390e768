import { MOBILE, run } from "./run";

export async function lint(): Promise<void> {
  await run(["oxlint", "--deny-warnings"]);
  await run(["oxfmt", "--check"]);
}

export async function checkTypes(): Promise<void> {
  // Generates the route types, so that tsc checks every link.
  await run(["expo", "customize", "tsconfig.json"], { cwd: MOBILE });
  await run(["tsc", "-p", "."]);
  await run(["tsc", "-p", MOBILE]);
}
