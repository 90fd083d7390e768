import { expect, test } from "vitest";
import { BACKUP_KINDS } from "./kinds";

const sources = import.meta.glob(["../../../*/src/**/*.{ts,tsx}", "!**/*.test.*"], {
  query: "?raw",
  import: "default",
  eager: true,
});

test("the backup holds every personal kind that any package defines", async () => {
  const names = [];
  let calls = 0;
  for (const [path, source] of Object.entries(sources)) {
    const found = source.match(/(?<!function )\bdefinePersonal[(<]/g);
    if (!found) continue;
    calls += found.length;
    const exported = Object.values(await import(/* @vite-ignore */ path));
    names.push(...exported.filter((value) => value?.schema).map(({ name }) => name));
  }
  expect(BACKUP_KINDS.map(({ name }) => name).sort()).toEqual(names.sort());
  expect(new Set(names).size).toBe(calls);
});
