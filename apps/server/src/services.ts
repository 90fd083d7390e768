import { LIMITS } from "@nhip/shared/api/limits";
import type { PhoneApps } from "@nhip/shared/api/phoneApps";
import { type Logger, pino } from "pino";
import type { SignIn } from "./accounts/authenticate";
import type { ModelSettings } from "./ai/model/settings";
import type { BackupSettings } from "./backup/nightly";
import type { Database } from "./db/database";
import { EFFECTS } from "./effects";
import { createLimiter, type Limiter } from "./http/limiter";
import type { EffectsByType } from "./records/effects";
import type { FactsCache } from "./reports/facts";

export interface ServerOptions {
  /** A PostgreSQL URL or a SQLite file. The default is in memory. */
  database?: string;
  /** Where a listening server saves itself each night. */
  backups?: BackupSettings;
  /** The clock, in epoch milliseconds. */
  now?: () => number;
  setupCode?: string;
  /** The address that links carry. The default is the one that each request came to. */
  publicUrl?: string;
  /** Where an invitation sends a phone that lacks the app. */
  appUrls?: PhoneApps;
  /** Requests a minute per user. */
  rateLimit?: number;
  /** The most that all tasks' files may take together. */
  fileQuotaMb?: number;
  /** The folder of the web build. */
  webRoot?: string;
  demo?: boolean;
  /** The company's language model. Without one, the assistants give their built-in answers. */
  model?: ModelSettings;
  /** Hashes passwords at the least cost, for tests. */
  fastPasswords?: boolean;
  log?: Logger;
}

/** What the routes of one server share. Whatever is kept in memory can be rebuilt from `db`. */
export interface Services {
  db: Database;
  options: ServerOptions;
  now(): number;
  log: Logger;
  effects: EffectsByType;
  requestLimiter: Limiter;
  guessLimiter: Limiter;
  /** By the hash of their token. */
  signIns: Map<string, SignIn>;
  facts: FactsCache;
  /** The latest attempt at a nightly backup failed. */
  hasBackupFailed?: boolean;
}

export function createServices(db: Database, options: ServerOptions): Services {
  return {
    db,
    options,
    now: options.now ?? Date.now,
    log: options.log ?? pino({ base: undefined }, process.stderr),
    effects: EFFECTS,
    requestLimiter: createLimiter(options.rateLimit ?? LIMITS.requestsPerMinute, 60_000),
    guessLimiter: createLimiter(LIMITS.guessesPerAddress, LIMITS.signInWindowMinutes * 60_000),
    signIns: new Map(),
    facts: new Map(),
  };
}
