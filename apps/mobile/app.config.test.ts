import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { beforeAll, expect, test } from "vitest";
import vietnamese from "./locales/vi.json";

let ios, android;

beforeAll(() => {
  const expo = join(import.meta.dirname, "../../node_modules/expo/bin/cli");
  const json = execFileSync("node", [expo, "config", "--type", "introspect", "--json"], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  ({ ios, android } = JSON.parse(json)._internal.modResults);
}, 120_000);

test("iOS asks only for what is used, each with a Vietnamese text, and has no push", () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual(Object.keys(vietnamese.ios).sort());
  expect(ios.entitlements).toEqual({});
});

test("Android asks only for what is used", () => {
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_CONTACTS",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

test("Android's storage cap is raised, and its cloud backup is off", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});
