import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import plist from "@expo/plist";
import { afterAll, beforeAll, expect, test } from "vitest";
import vietnamese from "./locales/vi.json";

// The native projects, generated in a copy of this folder.
const ROOT = join(import.meta.dirname, "../..");
const scratch = mkdtempSync(join(tmpdir(), "nhip-prebuild-"));
const project = join(scratch, "apps/mobile");
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const PATIENCE = 180_000;

const read = (path) => readFileSync(join(project, path), "utf8");
const readPlist = (name) => (plist.default ?? plist).parse(read(`ios/Nhp/${name}`));

function run(script, args, mapsKey) {
  execFileSync("node", [join(ROOT, "node_modules", script), ...args], {
    cwd: project,
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      NHIP_MAPS_KEY: mapsKey,
    },
  });
}

const prebuild = (mapsKey) => run("expo/bin/cli", ["prebuild", "--no-install"], mapsKey);

/** What Gradle and Xcode run at each compile. */
function compiledConfig(mapsKey) {
  run("expo-constants/scripts/getAppConfig.js", [project, scratch], mapsKey);
  return JSON.parse(readFileSync(join(scratch, "app.config"), "utf8"));
}

beforeAll(() => {
  const inputs = ["app.config.ts", "package.json", "assets", "locales", "plugins"];
  for (const path of ["package.json", ...inputs.map((name) => `apps/mobile/${name}`)])
    cpSync(join(ROOT, path), join(scratch, path), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(scratch, "node_modules"));
  prebuild("a-key");
}, PATIENCE);
afterAll(() => rmSync(scratch, { recursive: true }));

test("iOS has a reason for each linked API, in Vietnamese too, and no push", () => {
  const asked = Object.keys(readPlist("Info.plist")).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  expect(asked.sort()).toEqual(Object.keys(vietnamese.ios).sort());
  for (const api of ["Camera", "Motion", "PhotoLibraryAdd"])
    expect(read("ios/Nhp/Supporting/vi.lproj/InfoPlist.strings")).toContain(
      vietnamese.ios[`NS${api}UsageDescription`],
    );
  expect(readPlist("Nhp.entitlements")).toEqual({});
});

test("iOS may wake the closed app", () => {
  const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = readPlist("Info.plist");
  expect(UIBackgroundModes).toContain("processing");
  expect(BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
});

test("iOS starts through a scene, as Xcode 27 requires", () => {
  const { UISceneConfigurations } = readPlist("Info.plist").UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  expect(read("ios/Nhp/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  expect(read("ios/Nhp/AppDelegate.swift")).not.toContain("UIWindow(frame:");
});

test("Android asks only for what is used, and leaves the picker its camera", () => {
  const permissions = read(MANIFEST).match(/<uses-permission .*/g);
  const named = (isRemoved) =>
    permissions
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  expect(named(false).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_CONTACTS",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(true)).not.toContain("CAMERA");
});

test("the device's data stays out of cloud backups", () => {
  expect(read("ios/Nhp/AppDelegate.swift")).toContain("isExcludedFromBackup = true");
  expect(read(MANIFEST)).toContain('android:allowBackup="false"');
});

test(
  "the app draws a map only if the generated project has a key, whatever is set at a compile",
  () => {
    expect(read(MANIFEST)).toContain('android:value="a-key"');
    expect(compiledConfig("").extra.hasMap).toEqual({ android: true, ios: true });
    prebuild("");
    expect(compiledConfig("a-key").extra.hasMap).toEqual({ android: false, ios: false });
  },
  PATIENCE,
);
