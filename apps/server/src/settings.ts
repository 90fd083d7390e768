import { existsSync, statSync } from "node:fs";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import type { PhoneApps } from "@nhip/shared/api/phoneApps";
import { z } from "zod";
import { modelEnvironment, type ModelSettings, modelSettings } from "./ai/model/settings";
import type { BackupSettings } from "./backup/nightly";
import { isPostgresUrl } from "./db/database";
import { wholeSetting } from "./wholeSetting";

const webAddress = z.url({ protocol: /^https?$/, error: "must start with https:// or http://" });

const environment = z.object({
  PORT: wholeSetting(0, 65_535).default(4680),
  HOST: z.string().default("127.0.0.1"),
  NHIP_DATA_DIR: z.string().optional(),
  NHIP_PUBLIC_URL: webAddress.optional(),
  NHIP_ANDROID_APP_URL: webAddress.optional(),
  NHIP_IOS_APP_URL: webAddress.optional(),
  DATABASE_URL: z.string().refine(isPostgresUrl, "must start with postgres://").optional(),
  NHIP_BACKUP_DIR: z.string().optional(),
  NHIP_BACKUPS: wholeSetting(0).default(7),
  NHIP_SETUP_CODE: z.string().trim().optional(),
  NHIP_FILE_QUOTA_MB: wholeSetting(0).optional(),
  NHIP_RATE_LIMIT: wholeSetting(0).optional(),
  ...modelEnvironment.shape,
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  database: string;
  backups: BackupSettings;
  publicUrl?: string;
  appUrls: PhoneApps;
  setupCode?: string;
  fileQuotaMb?: number;
  rateLimit?: number;
  model?: ModelSettings;
}

function userDataDir(): string {
  const { APPDATA, XDG_DATA_HOME } = process.env;
  if (process.platform === "darwin") return join(homedir(), "Library/Application Support");
  return (
    (process.platform === "win32" ? APPDATA : XDG_DATA_HOME) || join(homedir(), ".local/share")
  );
}

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = environment.safeParse(given);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}`).join("\n"));
  const dataDir = resolve(data.NHIP_DATA_DIR ?? join(userDataDir(), "nhip"));
  if (existsSync(dataDir) && !statSync(dataDir).isDirectory())
    throw new Error(`NHIP_DATA_DIR: must be a folder, and ${dataDir} is a file`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    database: data.DATABASE_URL ?? join(dataDir, "nhip.sqlite"),
    backups: {
      folder: resolve(data.NHIP_BACKUP_DIR ?? join(dataDir, "backups")),
      keep: data.NHIP_BACKUPS,
    },
    publicUrl: data.NHIP_PUBLIC_URL?.replace(/\/+$/, ""),
    appUrls: { android: data.NHIP_ANDROID_APP_URL, ios: data.NHIP_IOS_APP_URL },
    setupCode: data.NHIP_SETUP_CODE,
    fileQuotaMb: data.NHIP_FILE_QUOTA_MB,
    rateLimit: data.NHIP_RATE_LIMIT === 0 ? Infinity : data.NHIP_RATE_LIMIT,
    model: modelSettings(data),
  };
}

/** Where a browser on this machine reaches the server. */
export function localUrl(host: string, port: number): string {
  const name = ["0.0.0.0", "::"].includes(host) ? "localhost" : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${port}`;
}
