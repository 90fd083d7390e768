import { z } from "zod";
import { instant } from "../fields";

export const backupStatus = z.object({
  /** Whether the server makes its own backups. */
  nightly: z.boolean(),
  lastAt: instant.nullable(),
  /** The latest attempt failed. */
  failed: z.boolean(),
  count: z.number(),
});

export type BackupStatus = z.output<typeof backupStatus>;
