import { z } from "zod";
import { instant } from "../fields";

export const backupStatus = z.object({
  /** Whether the server makes its own backups. */
  nightly: z.boolean(),
  lastAt: instant.nullable(),
  count: z.number(),
});

export type BackupStatus = z.output<typeof backupStatus>;
